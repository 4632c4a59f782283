import { createSelector } from '@reduxjs/toolkit';

import type { ContentIndex } from '../../core/content/contentIndex';
import { hasItemProgress, type ProgressTable } from '../../core/progress/progressTable';
import {
  listBookmarkedItems,
  listDueItems,
  listMissedItems,
} from '../../core/progress/reviewItems';
import { computeDomainStats } from '../../core/progress/stats';
import { findSuggestedDomain } from '../../core/progress/suggestion';
import { estimatePace } from '../../core/session/pace';
import { findSessionItem, listUnansweredItems } from '../../core/session/sessionProgress';
import type { Session } from '../../core/session/types';
import type { StudyContext } from '../../core/studyContext';
import type { UserData } from '../../core/userData';
import { selectBookmarks } from '../bookmarks';
import { selectToday } from '../clock';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import type { RootState } from '../types';
import { selectFeedbackItemId, selectIsCardRevealed } from './sessionViewSlice';

export function selectContentIndex(_state: RootState, contentIndex: ContentIndex): ContentIndex {
  return contentIndex;
}

export function selectProgress(state: RootState): ProgressTable {
  return state.study.progress;
}

export function selectDailyActivity(state: RootState): UserData['dailyActivity'] {
  return state.study.dailyActivity;
}

export function selectCalculationProgress(state: RootState): UserData['calculationProgress'] {
  return state.study.calculationProgress;
}

export function selectLastSession({ study, settings }: RootState): Session | undefined {
  return settings.lastSessionId === null ? undefined : study.sessions[settings.lastSessionId];
}

export function selectActiveSession(state: RootState): Session | undefined {
  const session = selectLastSession(state);
  return session?.state === 'active' ? session : undefined;
}

/** Selects the item on screen, or undefined once the session has reached its summary. */
export const selectCurrentSessionItem = createSelector(
  [selectLastSession, selectFeedbackItemId],
  (session, feedbackItemId) => {
    if (session && feedbackItemId !== null) return findSessionItem(session, feedbackItemId);
    return session?.state === 'active' ? listUnansweredItems(session)[0] : undefined;
  },
);

export function selectIsCurrentItem(state: RootState, itemId: string): boolean {
  return selectCurrentSessionItem(state)?.itemId === itemId;
}

export function selectIsItemRevealed(state: RootState, itemId: string): boolean {
  return selectIsCardRevealed(state) && selectIsCurrentItem(state, itemId);
}

export const selectStudyContext = createSelector(
  [selectContentIndex, selectProgress, selectBookmarks, selectIsPremium, selectToday],
  (contentIndex, progress, bookmarks, isPremium, today): StudyContext => ({
    contentIndex,
    progress,
    bookmarks,
    isPremium,
    today,
  }),
);

export const selectDomainStats = createSelector(
  [selectContentIndex, selectProgress],
  computeDomainStats,
);
export const selectSuggestedDomain = createSelector(
  [selectStudyContext, selectDomainStats],
  findSuggestedDomain,
);
export const selectMissedItems = createSelector([selectStudyContext], listMissedItems);
export const selectDueItems = createSelector([selectStudyContext], listDueItems);
export const selectBookmarkedItems = createSelector([selectStudyContext], listBookmarkedItems);
export const selectPace = createSelector([selectDailyActivity], estimatePace);

export function selectHasAnswers(state: RootState): boolean {
  return (
    Object.keys(selectDailyActivity(state)).length > 0 || hasItemProgress(selectProgress(state))
  );
}
