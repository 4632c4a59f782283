import { current } from '@reduxjs/toolkit';

import { sortBy } from '../../core/collections';
import { addAnswer } from '../../core/progress/answerTotals';
import { applyAnswer, isMastered, type ItemAnswer } from '../../core/progress/leitner';
import {
  createProgressTable,
  getItemProgress,
  setItemProgress,
  type ProgressTable,
} from '../../core/progress/progressTable';
import type { ActivityMode, AnswerResult } from '../../core/progress/types';
import { MAX_MS_PER_ITEM } from '../../core/session/sessionProgress';
import type { Session } from '../../core/session/types';
import type { LocalDate } from '../../core/time';
import type { UserData } from '../../core/userData';
import type { ExamSubmission } from '../exam/examSlice';

const MAX_FINISHED_SESSION_COUNT = 50;

/** The functions of this module mutate the Immer draft of this state, inside the study reducers. */
export interface StudyState extends Pick<
  UserData,
  'sessions' | 'dailyActivity' | 'calculationProgress'
> {
  progress: ProgressTable;
}

export function createStudyState({
  progress,
  sessions,
  dailyActivity,
  calculationProgress,
}: UserData): StudyState {
  return {
    progress: createProgressTable(Object.values(progress)),
    sessions,
    dailyActivity,
    calculationProgress,
  };
}

export function recordItemAnswer(
  state: StudyState,
  answer: ItemAnswer,
): { isNewlyMastered: boolean } {
  const previous = getItemProgress(state.progress, answer.itemId);
  const next = applyAnswer(previous, answer);
  setItemProgress(state.progress, next);
  return { isNewlyMastered: isMastered(next) && !isMastered(previous) };
}

export function recordActivity(
  state: StudyState,
  date: LocalDate,
  mode: ActivityMode,
  answer: { result: AnswerResult; msTaken: number },
): void {
  const activity = (state.dailyActivity[date] ??= {});
  activity[mode] = addAnswer(activity[mode], answer);
}

/** An unanswered question of a form becomes missed. One of a short exam stays available as unseen. */
export function recordExam(
  state: StudyState,
  { examFormId, questions, submittedAt, date }: ExamSubmission,
): void {
  for (const { itemId, answer, msTaken } of questions) {
    if (!answer && examFormId === null) continue;
    const result = answer?.result ?? 'wrong';
    recordItemAnswer(state, {
      itemId,
      mode: 'mcq',
      result,
      answeredAt: submittedAt,
      isUnanswered: !answer,
    });
    // The exam clock also runs while the phone is locked, which is not study time.
    if (answer)
      recordActivity(state, date, 'exam', { result, msTaken: Math.min(msTaken, MAX_MS_PER_ITEM) });
  }
}

export function completeSession(session: Session, endedAt: string): void {
  if (session.state !== 'active') return;
  session.state = 'completed';
  session.endedAt = endedAt;
}

export function completeSessionIfAnswered(session: Session, endedAt: string): void {
  if (session.answers.length >= session.items.length) completeSession(session, endedAt);
}

/** Abandons the active session and deletes the oldest ones, before a new one starts at `startedAt`. */
export function abandonAndPruneSessions(state: StudyState, startedAt: string): void {
  // Iterating the draft itself would create a proxy for every session.
  const sessions = sortBy(Object.values(current(state.sessions)), (session) => session.startedAt);
  const activeSessions = sessions.filter((session) => session.state === 'active');
  for (const session of activeSessions)
    state.sessions[session.id] = { ...session, state: 'abandoned', endedAt: startedAt };
  for (const { id } of sessions.slice(0, 1 - MAX_FINISHED_SESSION_COUNT)) delete state.sessions[id];
}
