import { canAccess } from '../access';
import type { ContentItem } from '../content/contentItem';
import { sumActivity } from '../progress/activity';
import { getItemProgress } from '../progress/progressTable';
import type { DailyActivity } from '../progress/types';
import { estimateDurationMs, type Pace } from '../session/pace';
import type { Session } from '../session/types';
import type { StudyContext } from '../studyContext';
import { addLocalDays, getDayStartTimestamp, MINUTE_MS, type LocalDate } from '../time';
import { hasPlanItems, listPlanItems } from './planItems';

const FINAL_WEEK_DAY_COUNT = 7;

/** Progress toward the daily minutes. Time in every study mode and in mock exams counts. */
export interface DailyGoal {
  goalMs: number;
  studiedMs: number;
  /** True once the time is spent, or a plan session that started on this date is complete. */
  isMet: boolean;
  /** The unfinished plan session that started on this date. */
  activeSession: Session | undefined;
}

export interface ReadyPlan {
  status: 'ready';
  items: ContentItem[];
  reviewCount: number;
  newCount: number;
  durationMs: number;
}

type TodayPlan =
  | ReadyPlan
  | { status: 'inProgress'; session: Session }
  | { status: 'done' | 'caughtUp' | 'freeItemsUsed' | 'examDay' | 'examDatePassed' };

export function computeDailyGoal(
  dailyMinutes: number,
  today: LocalDate,
  todayActivity: DailyActivity | undefined,
  sessions: Session[],
): DailyGoal {
  const goalMs = dailyMinutes * MINUTE_MS;
  const { msTaken, answerCount } = sumActivity([todayActivity]);
  const dayStart = getDayStartTimestamp(today);
  const dayEnd = getDayStartTimestamp(addLocalDays(today, 1));
  const planSessions = sessions.filter(
    ({ source, startedAt }) => source === 'plan' && startedAt >= dayStart && startedAt < dayEnd,
  );
  // A time zone change can move `startedAt` to another date, but the answers keep theirs.
  const hasCompletedSession = planSessions.some(
    ({ state, answers }) =>
      state === 'completed' && answers.length > 0 && answers.length <= answerCount,
  );
  return {
    goalMs,
    studiedMs: msTaken,
    isMet: hasCompletedSession || msTaken >= goalMs,
    activeSession: planSessions.find(({ state }) => state === 'active'),
  };
}

export function getRemainingGoalMs({ goalMs, studiedMs }: DailyGoal): number {
  return Math.max(0, goalMs - studiedMs);
}

export function isFinalWeek(daysUntilExam: number | null): boolean {
  return daysUntilExam !== null && daysUntilExam > 0 && daysUntilExam <= FINAL_WEEK_DAY_COUNT;
}

/** Distinguishes a day without time left from a bank without due or unseen items. */
function getEmptyPlan(context: StudyContext): TodayPlan {
  if (hasPlanItems(context)) return { status: 'done' };
  const hasLockedItems = context.contentIndex.practiceItems.some(
    (item) => !canAccess(item, context.isPremium),
  );
  return { status: hasLockedItems ? 'freeItemsUsed' : 'caughtUp' };
}

export function computeTodayPlan(
  context: StudyContext,
  pace: Pace,
  goal: DailyGoal,
  examDate: LocalDate | null,
): TodayPlan {
  if (examDate !== null && examDate < context.today) return { status: 'examDatePassed' };
  if (examDate === context.today) return { status: 'examDay' };
  if (goal.activeSession) return { status: 'inProgress', session: goal.activeSession };

  const items = goal.isMet ? [] : listPlanItems(context, pace, getRemainingGoalMs(goal));
  if (items.length === 0) return getEmptyPlan(context);
  const reviewCount = items.filter(({ id }) => getItemProgress(context.progress, id)).length;
  return {
    status: 'ready',
    items,
    reviewCount,
    newCount: items.length - reviewCount,
    durationMs: estimateDurationMs(items, pace),
  };
}
