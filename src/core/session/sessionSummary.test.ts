import { buildFlashcard, buildMetric } from '../../../test/builders/content';
import { buildSessionAnswer, buildStudySession } from '../../../test/builders/studySession';
import { buildDraftContext } from '../../../test/builders/userData';
import { summarizeSession } from './sessionSummary';
import type { SessionAnswer } from './types';

const toolsCard = buildFlashcard({ domainId: 'D5' });
const processCard = buildFlashcard({ domainId: 'D2' });
const metric = buildMetric({ domainId: 'D1' });
const { contentIndex } = buildDraftContext({
  flashcards: [toolsCard, processCard],
  metrics: [metric],
});

function summarizeAnswers(...answers: SessionAnswer[]) {
  const records = [toolsCard, processCard, metric, { id: 'removed' }];
  return summarizeSession(contentIndex, buildStudySession(records, { answers }));
}

test('sums the answers and ignores the unanswered items', () => {
  const summary = summarizeAnswers(
    buildSessionAnswer(toolsCard.id, 'right', { msTaken: 300 }),
    buildSessionAnswer(processCard.id, 'wrong', { msTaken: 40 }),
  );

  expect(summary).toMatchObject({ answerCount: 2, correctCount: 1, msTaken: 340 });
});

test('has totals for the answered domains, in domain order', () => {
  const { domainTotals } = summarizeAnswers(
    buildSessionAnswer(toolsCard.id, 'right'),
    buildSessionAnswer(processCard.id, 'wrong'),
  );

  expect(domainTotals).toMatchObject([
    { domain: { id: 'D2' }, correctCount: 0 },
    { domain: { id: 'D5' }, correctCount: 1 },
  ]);
});

test('scores a missed item that the pack no longer has, without listing it', () => {
  expect(summarizeAnswers(buildSessionAnswer('removed', 'wrong'))).toMatchObject({
    answerCount: 1,
    misses: [],
  });
});

describe('newlyMasteredCount', () => {
  const metricAnswer = buildSessionAnswer(metric.id, 'right', { isNewlyMastered: true });

  test('excludes an item that mastery does not count', () => {
    const cardAnswer = buildSessionAnswer(toolsCard.id, 'right', { isNewlyMastered: true });

    expect(summarizeAnswers(cardAnswer, metricAnswer).newlyMasteredCount).toBe(1);
  });

  test('is null when mastery counts none of the answered items', () => {
    expect(summarizeAnswers(metricAnswer).newlyMasteredCount).toBeNull();
  });
});
