import { buildFlashcard, buildQuestion } from '../../../test/builders/content';
import { buildMissedProgress } from '../../../test/builders/itemProgress';
import { buildDraftContext } from '../../../test/builders/userData';
import { computeTopicStats, listWeakestTopics } from './topicStats';

/** `countsByCode` holds `[correctCount, answerCount]` for each topic. */
function listWeakestCodes(countsByCode: Record<string, number[]>) {
  const topicStats = Object.entries(countsByCode).map(([code, [correctCount, answerCount]]) => ({
    topic: { code },
    correctCount,
    answerCount,
  }));
  return listWeakestTopics(topicStats).map(({ topic }) => topic.code);
}

test('a case question counts toward the accuracy of its topic but not its coverage', () => {
  const question = buildQuestion({ caseStudyId: 'case' });
  const context = buildDraftContext({ flashcards: [buildFlashcard()], questions: [question] }, [
    buildMissedProgress(question),
  ]);

  expect(computeTopicStats(context)).toMatchObject([
    { itemCount: 1, learningCount: 0, answerCount: 1 },
  ]);
});

describe('listWeakestTopics', () => {
  test('ranks a long weak record before a short worse one', () => {
    expect(listWeakestCodes({ short: [1, 3], long: [16, 40], perfect: [50, 50] })).toEqual([
      'long',
      'short',
    ]);
  });

  test('omits a topic with fewer than three answers', () => {
    expect(listWeakestCodes({ short: [0, 2] })).toEqual([]);
  });

  test('omits a topic without a wrong answer', () => {
    expect(listWeakestCodes({ perfect: [5, 5] })).toEqual([]);
  });

  test('returns at most three topics', () => {
    expect(listWeakestCodes({ a: [4, 9], b: [3, 9], c: [2, 9], d: [1, 9] })).toEqual([
      'd',
      'c',
      'b',
    ]);
  });
});
