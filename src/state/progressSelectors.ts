import { createSelector } from '@reduxjs/toolkit';

import { countStreakDays, listWeekTotals } from '../core/progress/activity';
import { estimateReadiness } from '../core/progress/readiness';
import { computeTopicStats, listWeakestTopics } from '../core/progress/topicStats';
import { selectToday } from './clock';
import {
  selectContentIndex,
  selectDailyActivity,
  selectProgress,
  selectStudyContext,
} from './study/studySelectors';

export const selectReadiness = createSelector(
  [selectContentIndex, selectProgress],
  estimateReadiness,
);
export const selectTopicStats = createSelector([selectStudyContext], computeTopicStats);
export const selectWeakestTopics = createSelector([selectTopicStats], listWeakestTopics);
export const selectStreakDayCount = createSelector(
  [selectDailyActivity, selectToday],
  countStreakDays,
);
export const selectWeekTotals = createSelector([selectDailyActivity, selectToday], listWeekTotals);
