import { createPlanDraft } from '../../src/core/plan/planItems';
import { DEFAULT_PACE } from '../../src/core/session/pace';
import type { DraftContext } from '../../src/core/session/sessionDrafts';
import type { SessionDraft } from '../../src/core/session/types';
import { SUGGESTED_DAILY_MINUTES } from '../../src/core/settings';
import { addLocalDays, MINUTE_MS, toLocalDate } from '../../src/core/time';
import { settingsChanged } from '../../src/state/settings';
import { addSubmittedExam } from './addExam';
import { addSession } from './addSession';
import type { ScenarioBuilder } from './ScenarioBuilder';

const SKIPPED_DAY_INTERVAL = 9;
const SHORT_EXAM_DAY_INTERVAL = 14;

export function createDailyDraft(context: DraftContext): SessionDraft {
  return createPlanDraft(context, DEFAULT_PACE, SUGGESTED_DAILY_MINUTES * MINUTE_MS);
}

/** Sets up a plan whose exam is `daysUntilExam` days after the simulated date. */
export function addPlan(builder: ScenarioBuilder, daysUntilExam: number): void {
  builder.dispatch(
    settingsChanged({
      dailyMinutes: SUGGESTED_DAILY_MINUTES,
      examDate: addLocalDays(toLocalDate(builder.timeMs), daysUntilExam),
    }),
  );
}

/** Follows the plan for the `dayCount` days before today, with skipped days and short exams. */
export function addPlanHistory(builder: ScenarioBuilder, dayCount: number): void {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    builder.startDay(-daysAgo);
    if (daysAgo % SKIPPED_DAY_INTERVAL !== 0) addSession(builder, createDailyDraft);
    if (daysAgo % SHORT_EXAM_DAY_INTERVAL === 0) addSubmittedExam(builder, { questionCount: 25 });
  }
  builder.startDay(0);
}
