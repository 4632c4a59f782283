import { buildFlashcard, buildQuestion } from '../../../test/builders/content';
import { getPastTimestamp } from '../../../test/builders/itemProgress';
import { buildSessionAnswer, buildStudySession } from '../../../test/builders/studySession';
import { buildDraftContext } from '../../../test/builders/userData';
import { DEFAULT_PACE } from '../session/pace';
import { MINUTE_MS } from '../time';
import { computeDailyGoal, computeTodayPlan, getRemainingGoalMs, isFinalWeek } from './todayPlan';

const card = buildFlashcard();
const completedPlan = buildStudySession([card], {
  source: 'plan',
  state: 'completed',
  answers: [buildSessionAnswer(card.id, 'right')],
});

/** Returns a goal of 25 minutes. */
function buildGoal(studiedMinutes: number, sessions = []) {
  const exam = { answerCount: 1, correctCount: 1, msTaken: studiedMinutes * MINUTE_MS };
  return computeDailyGoal(25, '2027-03-01', { exam }, sessions);
}

describe('the daily goal', () => {
  test('is met by a completed plan that took less than its minutes', () => {
    expect(buildGoal(10, [completedPlan]).isMet).toBe(true);
  });

  test('is met by the same minutes outside the plan', () => {
    expect(buildGoal(25).isMet).toBe(true);
  });

  test('is not met by a short session of another source', () => {
    expect(buildGoal(10, [{ ...completedPlan, source: 'quick' }]).isMet).toBe(false);
  });

  test('is not met by finishing the plan of an earlier day', () => {
    expect(buildGoal(10, [{ ...completedPlan, startedAt: getPastTimestamp(1) }]).isMet).toBe(false);
  });

  test('leaves the minutes that were not studied yet', () => {
    expect(getRemainingGoalMs(buildGoal(10))).toBe(15 * MINUTE_MS);
  });
});

test('the plan is done when no item fits the remaining time', () => {
  const context = buildDraftContext({ questions: [buildQuestion()] });

  expect(computeTodayPlan(context, DEFAULT_PACE, buildGoal(24), null)).toEqual({ status: 'done' });
});

test.each([
  [8, false],
  [7, true],
  [1, true],
  [0, false],
  [null, false],
])('isFinalWeek(%p) is %p', (daysUntilExam, expected) => {
  expect(isFinalWeek(daysUntilExam)).toBe(expected);
});
