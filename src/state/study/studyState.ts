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
import type { Session } from '../../core/session/types';
import type { LocalDate } from '../../core/time';
import type { UserData } from '../../core/userData';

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

export function endSession(
  session: Session,
  state: 'completed' | 'abandoned',
  endedAt: string,
): void {
  if (session.state !== 'active') return;
  session.state = state;
  session.endedAt = endedAt;
}

export function completeSessionIfAnswered(session: Session, endedAt: string): void {
  if (session.answers.length >= session.items.length) endSession(session, 'completed', endedAt);
}

/** Deletes the oldest sessions, leaving room for the one that is about to start. */
export function pruneSessions(state: StudyState): void {
  const sessions = sortBy(Object.values(state.sessions), ({ startedAt }) => startedAt);
  for (const { id } of sessions.slice(0, 1 - MAX_FINISHED_SESSION_COUNT)) delete state.sessions[id];
}
