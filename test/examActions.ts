import type { ContentPack } from '../src/core/content/types';
import type { ExamAttempt } from '../src/core/exam/types';
import { MINUTE_MS, toTimestamp } from '../src/core/time';
import { buildExamAttempt, buildExamQuestion } from './builders/exam';
import { START_TIME_MS } from './builders/userData';
import { renderApp } from './renderApp';
import type { RenderedApp } from './renderedApp';
import { pressButton, pressRadio, pressTab } from './userActions';

export const EXAM_TIME_LIMIT_MS = 20 * MINUTE_MS;

/** Launches the app and resumes an exam of `content.questions`, in their order, with EXAM_TIME_LIMIT_MS left. */
export async function renderRunningExam(content: Partial<ContentPack>) {
  const attempt = buildExamAttempt(
    content.questions.map((question) => buildExamQuestion({}, question)),
    { timeLimitMs: EXAM_TIME_LIMIT_MS },
  );
  const app = await renderApp({ content, userData: { examAttempts: { [attempt.id]: attempt } } });
  await continueExam();
  await pressButton('Resume exam');
  return app;
}

/** Launches the app with `attempt` submitted, and opens its results from Progress. */
export async function renderExamResults(attempt: ExamAttempt, content: Partial<ContentPack> = {}) {
  const submittedAttempt = { ...attempt, submittedAt: toTimestamp(START_TIME_MS) };
  await renderApp({ content, userData: { examAttempts: { [attempt.id]: submittedAttempt } } });
  await openExamResults();
}

export async function openExamResults() {
  await pressTab('Progress');
  await pressButton(/mock exam.* correct, \d+%$/i);
}

export async function openMockExams() {
  await pressTab('Study');
  await pressButton(/^Mock exams,/);
}

export async function startMockExam(title: string) {
  await openMockExams();
  await pressButton(new RegExp(`^${title},.* min$`));
  await pressButton('Start exam');
}

export async function continueExam() {
  await pressTab('Home');
  await pressButton(/^Continue exam/);
}

/** Selects the option that matches `optionPattern` and presses Next, `questionCount` times. */
export async function answerExamQuestions(questionCount: number, optionPattern: RegExp) {
  for (let index = 0; index < questionCount; index += 1) {
    await pressRadio(optionPattern);
    await pressButton('Next');
  }
}

export async function openSubmitDialog() {
  await pressButton('All questions');
  await pressButton('Submit exam');
}

export async function submitExam() {
  await openSubmitDialog();
  await pressButton(/^Submit( anyway)?$/);
}

/** Returns the first saved attempt. */
export function readExamAttempt({ readSavedData }: RenderedApp): ExamAttempt {
  return Object.values(readSavedData().examAttempts)[0];
}
