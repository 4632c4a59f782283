import { chunk, sample, shuffle } from 'simple-statistics';

import { filterAccessible } from '../../src/core/access';
import { MASTERED_BOX } from '../../src/core/progress/leitner';
import { createItemsDraft, createQuickDraft } from '../../src/core/session/sessionDrafts';
import { createEmptyUserData } from '../../src/core/userData';
import { examClockCheckpointed } from '../../src/state/exam/examSlice';
import { addBookmarks } from './addBookmarks';
import { addActiveExam, addSubmittedExam, getFullExamRequest } from './addExam';
import { addPlan, addPlanHistory, createDailyDraft } from './addPlanHistory';
import { addSession } from './addSession';
import { defineScenario, type Scenario, type ScenarioBuilder } from './ScenarioBuilder';

const BOOKMARK_COUNT = 12;
const SESSION_LENGTH = 25;
const DAYS_BETWEEN_PASSES = 2;

/** Answers every accessible practice item correctly. */
function addPerfectPass(builder: ScenarioBuilder, isPremium: boolean): void {
  const items = filterAccessible(builder.contentIndex.practiceItems, isPremium);
  for (const sessionItems of chunk(shuffle(items, builder.random), SESSION_LENGTH)) {
    addSession(builder, (context) => createItemsDraft(context, 'review', sessionItems), {
      accuracy: 1,
    });
  }
}

function masterAllItems(builder: ScenarioBuilder, isPremium: boolean): void {
  for (let remainingPassCount = MASTERED_BOX; remainingPassCount > 0; remainingPassCount -= 1) {
    builder.startDay(-remainingPassCount * DAYS_BETWEEN_PASSES);
    addPerfectPass(builder, isPremium);
  }
}

interface PlanOptions {
  historyDayCount: number;
  daysUntilExam: number;
  /** The answers given in today's plan session. Without it, that session has not started. */
  todayAnswerCount?: number;
}

function definePlanScenario({
  historyDayCount,
  daysUntilExam,
  todayAnswerCount,
}: PlanOptions): Scenario {
  return defineScenario((builder) => {
    addPlanHistory(builder, historyDayCount);
    addPlan(builder, daysUntilExam);
    addBookmarks(
      builder,
      sample(builder.contentIndex.practiceItems, BOOKMARK_COUNT, builder.random),
    );
    if (todayAnswerCount !== undefined)
      addSession(builder, createDailyDraft, { answerCount: todayAnswerCount });
  });
}

/** User data excludes the entitlement, so the launcher decides whether the user has paid. */
export const SCENARIOS = {
  newUser: createEmptyUserData,
  freeItemsUsed: defineScenario((builder) => {
    addPlan(builder, 60);
    builder.startDay(-1);
    addPerfectPass(builder, false);
  }),
  freeItemsMastered: defineScenario((builder) => masterAllItems(builder, false)),
  day1: defineScenario((builder) => {
    addPlan(builder, 70);
    addSession(builder, createQuickDraft);
  }),
  day30: definePlanScenario({ historyDayCount: 29, daysUntilExam: 41 }),
  planInProgress: definePlanScenario({
    historyDayCount: 5,
    daysUntilExam: 65,
    todayAnswerCount: 12,
  }),
  planDone: definePlanScenario({
    historyDayCount: 5,
    daysUntilExam: 65,
    todayAnswerCount: Infinity,
  }),
  finalWeek: definePlanScenario({ historyDayCount: 65, daysUntilExam: 5 }),
  examDay: definePlanScenario({ historyDayCount: 20, daysUntilExam: 0 }),
  examDatePassed: definePlanScenario({ historyDayCount: 20, daysUntilExam: -3 }),
  everythingMastered: defineScenario((builder) => masterAllItems(builder, true)),
  caughtUp: defineScenario((builder) => {
    addPlan(builder, 20);
    builder.startDay(-DAYS_BETWEEN_PASSES);
    addPerfectPass(builder, true);
  }),
  yearOfHistory: definePlanScenario({ historyDayCount: 365, daysUntilExam: 30 }),
  activeFullExam: defineScenario((builder) => {
    addActiveExam(builder, getFullExamRequest(builder), 42);
  }),
  /** Its time ran out while the app was closed, so the launch submits it. */
  timedOutExam: defineScenario((builder) => {
    const { id } = addActiveExam(builder, { questionCount: 25 }, 20);
    builder.dispatch(examClockCheckpointed({ attemptId: id, nowMs: builder.timeMs }));
  }),
  submittedFullExam: defineScenario((builder) =>
    addSubmittedExam(builder, getFullExamRequest(builder)),
  ),
} satisfies Record<string, Scenario>;
