import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { computeWorkload } from '../../core/plan/forecast';
import { computeDailyGoal, computeTodayPlan } from '../../core/plan/todayPlan';
import { countDaysBetween, type LocalDate } from '../../core/time';
import { selectToday } from '../clock';
import { selectSettings } from '../settings';
import { selectDailyActivity, selectPace, selectStudyContext } from '../study/studySelectors';
import type { RootState } from '../types';

export function selectExamDate(state: RootState): LocalDate | null {
  return selectSettings(state).examDate;
}

export function selectDailyMinutes(state: RootState): number | null {
  return selectSettings(state).dailyMinutes;
}

/** Selects null without an exam date, and a negative count after it. */
export const selectDaysUntilExam = createSelector(
  [selectToday, selectExamDate],
  (today, examDate) => (examDate === null ? null : countDaysBetween(today, examDate)),
);

/** Selects null until a plan is set up. */
export const selectDailyGoal = createSelector(
  [
    selectDailyMinutes,
    selectToday,
    selectDailyActivity,
    (state: RootState) => state.study.sessions,
  ],
  (dailyMinutes, today, dailyActivity, sessions) =>
    dailyMinutes === null
      ? null
      : computeDailyGoal(dailyMinutes, today, dailyActivity[today], Object.values(sessions)),
  // An equal goal keeps its identity, so that starting another session does not recompute the plan.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Selects null until a plan is set up. */
export const selectTodayPlan = createSelector(
  [selectStudyContext, selectPace, selectDailyGoal, selectExamDate],
  (context, pace, goal, examDate) => goal && computeTodayPlan(context, pace, goal, examDate),
);

export const selectWorkload = createSelector([selectStudyContext, selectPace], computeWorkload);

/** Selects the days that still have a plan before the exam, or null without a future exam date. */
export function selectRemainingStudyDayCount(state: RootState): number | null {
  const daysUntilExam = selectDaysUntilExam(state);
  if (daysUntilExam === null || daysUntilExam <= 0) return null;
  return selectDailyGoal(state)?.isMet ? daysUntilExam - 1 : daysUntilExam;
}
