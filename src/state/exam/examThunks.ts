import type { QuestionItem } from '../../core/content/contentItem';
import { clampToDeadline, getRemainingMs, isPaused } from '../../core/exam/examClock';
import { getTimeLimitMs } from '../../core/exam/examFormat';
import { getExamFormId } from '../../core/exam/examRequest';
import { listScoredQuestions } from '../../core/exam/examResults';
import { drawExamQuestions } from '../../core/exam/examSelection';
import type { ExamRequest } from '../../core/exam/types';
import { gradeResponse } from '../../core/session/grading';
import { startStopwatch, ZERO_STOPWATCH } from '../../core/stopwatch';
import { SECOND_MS, toLocalDate, toTimestamp } from '../../core/time';
import { showToast } from '../feedback';
import { prepareDraftContext } from '../study/sessionThunks';
import type { AppThunk } from '../types';
import { selectActiveExam, selectIsRetake } from './examSelectors';
import {
  examClockCheckpointed,
  examOptionSelected,
  examPaused,
  examQuestionOpened,
  examStarted,
  examSubmitted,
} from './examSlice';

/** Bounds the time that a backward clock change can add to a running exam. */
const CHECKPOINT_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the id of the new attempt, or undefined when `request` is locked or another exam is active. */
export function startExam(request: ExamRequest): AppThunk<string | undefined> {
  return (dispatch, getState, { clock, generateId }) => {
    const questions = drawExamQuestions(dispatch(prepareDraftContext()), request);
    if (questions.length === 0 || selectActiveExam(getState())) return undefined;

    const id = generateId();
    const nowMs = clock.getNowMs();
    const examFormId = getExamFormId(request);
    dispatch(
      examStarted({
        id,
        examFormId,
        isRetake: selectIsRetake(getState(), examFormId),
        questions,
        currentIndex: 0,
        timeLimitMs: getTimeLimitMs(questions.length),
        stopwatch: startStopwatch(ZERO_STOPWATCH, nowMs),
        startedAt: toTimestamp(nowMs),
        submittedAt: null,
      }),
    );
    return id;
  };
}

function checkpointExamClock(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const attempt = selectActiveExam(getState());
    if (!attempt || isPaused(attempt)) return;
    dispatch(examClockCheckpointed({ attemptId: attempt.id, nowMs: clock.getNowMs() }));
  };
}

/** Submits the exam instead when its time is up. */
export function pauseExam(attemptId: string): AppThunk {
  return (dispatch) => {
    dispatch(updateExamClock());
    dispatch(checkpointExamClock());
    dispatch(examPaused({ attemptId }));
  };
}

export function resumeExam(attemptId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(examClockCheckpointed({ attemptId, nowMs: clock.getNowMs() }));
  };
}

export function openExamQuestion(attemptId: string, questionIndex: number): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(examQuestionOpened({ attemptId, questionIndex, nowMs: clock.getNowMs() }));
  };
}

/** A tap can arrive between the timeout and the next timer tick. It submits the exam instead. */
export function chooseExamOption(
  attemptId: string,
  question: QuestionItem,
  selectedIndex: number,
): AppThunk {
  return (dispatch) => {
    dispatch(updateExamClock());
    dispatch(
      examOptionSelected({
        attemptId,
        itemId: question.id,
        selectedIndex,
        result: gradeResponse(question, selectedIndex),
      }),
    );
  };
}

export function submitExam(): AppThunk {
  return (dispatch, getState, { clock, contentIndex }) => {
    dispatch(checkpointExamClock());
    const attempt = selectActiveExam(getState());
    if (!attempt) return;
    const submittedAtMs = clampToDeadline(attempt, clock.getNowMs());
    dispatch(
      examSubmitted({
        attemptId: attempt.id,
        examFormId: attempt.examFormId,
        questions: listScoredQuestions(contentIndex, attempt.questions),
        submittedAt: toTimestamp(submittedAtMs),
        date: toLocalDate(submittedAtMs),
      }),
    );
  };
}

/** Submits a running exam whose time is up; otherwise checkpoints its clock when that is due. */
export function updateExamClock(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const attempt = selectActiveExam(getState());
    const runningSinceMs = attempt?.stopwatch.runningSinceMs ?? null;
    if (!attempt || runningSinceMs === null) return;

    const nowMs = clock.getNowMs();
    if (getRemainingMs(attempt, nowMs) === 0) {
      dispatch(submitExam());
      dispatch(showToast('info', 'Time is up. Exam submitted'));
    } else if (nowMs < runningSinceMs || nowMs - runningSinceMs >= CHECKPOINT_INTERVAL_MS) {
      dispatch(checkpointExamClock());
    }
  };
}
