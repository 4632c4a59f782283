import { current, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemMode } from '../../core/content/contentItem';
import { addAnswer } from '../../core/progress/answerTotals';
import {
  deleteItemProgress,
  getItemProgress,
  setItemProgress,
} from '../../core/progress/progressTable';
import type { ActivityMode, AnswerResult } from '../../core/progress/types';
import { findAnswer, MAX_MS_PER_ITEM } from '../../core/session/sessionProgress';
import type { SessionItem } from '../../core/session/types';
import type { LocalDate } from '../../core/time';
import {
  completeSessionIfAnswered,
  recordActivity,
  recordItemAnswer,
  type StudyState,
} from './studyState';

export interface SubmittedAnswer {
  sessionId: string;
  sessionItem: SessionItem;
  mode: ItemMode;
  result: AnswerResult;
  selectedIndex?: number;
  msTaken: number;
  answeredAt: string;
  date: LocalDate;
  /** A self-graded answer can be undone, and has no feedback step. */
  isSelfGraded: boolean;
}

interface ReadingTime {
  sessionId: string;
  date: LocalDate;
  activityMode: ActivityMode;
  readingMs: number;
}

export function getActivityMode(sessionItem: SessionItem, mode: ItemMode): ActivityMode {
  return sessionItem.calculation ? 'calculation' : mode;
}

/** Updates the session and the progress together. An item that has an answer already is ignored. */
export function reduceAnswerSubmitted(
  state: StudyState,
  { payload }: PayloadAction<SubmittedAnswer>,
): void {
  const { sessionItem, mode, result, selectedIndex, answeredAt, date } = payload;
  const { itemId, calculation } = sessionItem;
  const session = state.sessions[payload.sessionId];
  // Searching the draft itself would create a proxy for every answer.
  if (session?.state !== 'active' || findAnswer(current(session), itemId)) return;

  session.undoRecord = payload.isSelfGraded
    ? {
        date,
        mode,
        itemProgress: getItemProgress(state.progress, itemId),
        dailyTotals: state.dailyActivity[date]?.[mode],
      }
    : null;

  const answer = {
    itemId,
    result,
    selectedIndex,
    msTaken: Math.min(payload.msTaken, MAX_MS_PER_ITEM),
  };
  recordActivity(state, date, getActivityMode(sessionItem, mode), answer);
  if (calculation) {
    const { calculationType } = calculation;
    state.calculationProgress[calculationType] = addAnswer(
      state.calculationProgress[calculationType],
      answer,
    );
    session.answers.push({ ...answer, isNewlyMastered: false });
  } else {
    const { isNewlyMastered } = recordItemAnswer(state, { itemId, mode, result, answeredAt });
    session.answers.push({ ...answer, isNewlyMastered });
  }
  completeSessionIfAnswered(session, answeredAt);
}

export function reduceGradeUndone(
  state: StudyState,
  { payload }: PayloadAction<{ sessionId: string }>,
): void {
  const session = state.sessions[payload.sessionId];
  const lastAnswer = session?.answers.at(-1);
  if (!session?.undoRecord || !lastAnswer) return;

  const { date, mode, itemProgress, dailyTotals } = session.undoRecord;
  if (itemProgress) setItemProgress(state.progress, itemProgress);
  else deleteItemProgress(state.progress, lastAnswer.itemId);

  const activity = (state.dailyActivity[date] ??= {});
  if (dailyTotals) activity[mode] = dailyTotals;
  else delete activity[mode];
  if (Object.keys(activity).length === 0) delete state.dailyActivity[date];

  session.answers.pop();
  session.undoRecord = null;
  session.state = 'active';
  session.endedAt = null;
}

/** Adds the time spent on an explanation to the answer that it explains. */
export function reduceFeedbackRead(
  state: StudyState,
  { payload }: PayloadAction<ReadingTime>,
): void {
  const lastAnswer = state.sessions[payload.sessionId]?.answers.at(-1);
  if (!lastAnswer) return;
  const addedMs = Math.min(payload.readingMs, MAX_MS_PER_ITEM - lastAnswer.msTaken);
  lastAnswer.msTaken += addedMs;
  const dailyTotals = state.dailyActivity[payload.date]?.[payload.activityMode];
  if (dailyTotals) dailyTotals.msTaken += addedMs;
}
