import { createSelector } from '@reduxjs/toolkit';

import { sortBy } from '../../core/collections';
import { hasTimedOut, isPaused } from '../../core/exam/examClock';
import type { ExamAttempt } from '../../core/exam/types';
import { selectLastSession } from '../study/studySelectors';
import type { RootState } from '../types';

const selectExamAttempts = createSelector([(state: RootState) => state.examAttempts], (attempts) =>
  Object.values(attempts),
);

export function selectExamAttempt(state: RootState, attemptId: string): ExamAttempt | undefined {
  return state.examAttempts[attemptId];
}

export const selectActiveExam = createSelector([selectExamAttempts], (attempts) =>
  attempts.find(({ submittedAt }) => submittedAt === null),
);

/** Selects the submitted attempts, latest first. */
export const selectSubmittedExams = createSelector([selectExamAttempts], (attempts) => {
  const submittedAttempts = attempts.filter(({ submittedAt }) => submittedAt !== null);
  return sortBy(submittedAttempts, ({ startedAt }) => startedAt).reverse();
});

/** Selects the latest exam if its time ran out, until another session or exam starts. */
export function selectTimedOutExam(state: RootState): ExamAttempt | undefined {
  const [attempt] = selectSubmittedExams(state);
  if (!attempt?.submittedAt || !hasTimedOut(attempt) || selectActiveExam(state)) return undefined;
  return (selectLastSession(state)?.startedAt ?? '') < attempt.submittedAt ? attempt : undefined;
}

export function selectIsExamClockRunning(state: RootState): boolean {
  const attempt = selectActiveExam(state);
  return attempt !== undefined && !isPaused(attempt);
}

export function selectIsRetake(state: RootState, examFormId: string | null): boolean {
  return (
    examFormId !== null &&
    selectSubmittedExams(state).some((attempt) => attempt.examFormId === examFormId)
  );
}
