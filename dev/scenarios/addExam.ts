import { OPTION_COUNT } from '../../src/core/content/types';
import { getTimeLimitMs } from '../../src/core/exam/examFormat';
import { getExamFormId } from '../../src/core/exam/examRequest';
import { drawExamQuestions } from '../../src/core/exam/examSelection';
import type { ExamAttempt, ExamQuestion, ExamRequest } from '../../src/core/exam/types';
import { drawInteger } from '../../src/core/random';
import { toAnswerResult } from '../../src/core/session/grading';
import { SECOND_MS, toLocalDate, toTimestamp } from '../../src/core/time';
import { examStarted, examSubmitted } from '../../src/state/exam/examSlice';
import { DEFAULT_ACCURACY } from './addSession';
import type { ScenarioBuilder } from './ScenarioBuilder';

const FLAG_PROBABILITY = 0.1;
const CHANGE_PROBABILITY = 0.05;

function answerQuestion(
  { contentIndex, random }: ScenarioBuilder,
  question: ExamQuestion,
): ExamQuestion {
  const item = contentIndex.itemById.get(question.itemId);
  if (item?.type !== 'question') throw new Error(`itemId ${question.itemId} is not a question`);
  const isCorrect = random() < DEFAULT_ACCURACY;
  const wasChanged = random() < CHANGE_PROBABILITY;
  return {
    ...question,
    answer: {
      selectedIndex: isCorrect ? item.correctIndex : (item.correctIndex + 1) % OPTION_COUNT,
      result: toAnswerResult(isCorrect),
      firstResult: toAnswerResult(wasChanged ? !isCorrect : isCorrect),
    },
    isFlagged: random() < FLAG_PROBABILITY,
    msTaken: drawInteger(random, 40, 170) * SECOND_MS,
  };
}

/** Adds a paused exam whose first `answerCount` questions are answered. */
export function addActiveExam(
  builder: ScenarioBuilder,
  request: ExamRequest,
  answerCount: number,
): ExamAttempt {
  const questions = drawExamQuestions(builder.getContext(), request).map((question, index) =>
    index < answerCount ? answerQuestion(builder, question) : question,
  );
  const startedAt = toTimestamp(builder.timeMs);
  const accumulatedMs = questions.reduce((totalMs, { msTaken }) => totalMs + msTaken, 0);
  builder.timeMs += accumulatedMs;
  const attempt: ExamAttempt = {
    id: builder.generateId(),
    examFormId: getExamFormId(request),
    isRetake: false,
    questions,
    currentIndex: answerCount < questions.length ? answerCount : 0,
    timeLimitMs: getTimeLimitMs(questions.length),
    stopwatch: { accumulatedMs, runningSinceMs: null },
    startedAt,
    submittedAt: null,
  };
  builder.dispatch(examStarted(attempt));
  return attempt;
}

export function addSubmittedExam(builder: ScenarioBuilder, request: ExamRequest): void {
  const { id, examFormId, questions } = addActiveExam(builder, request, Infinity);
  builder.dispatch(
    examSubmitted({
      attemptId: id,
      examFormId,
      questions,
      submittedAt: toTimestamp(builder.timeMs),
      date: toLocalDate(builder.timeMs),
    }),
  );
}

export function getFullExamRequest({ contentIndex }: ScenarioBuilder): ExamRequest {
  const [examForm] = contentIndex.pack.examForms;
  if (!examForm) throw new Error('pack.examForms must not be empty');
  return { examFormId: examForm.id };
}
