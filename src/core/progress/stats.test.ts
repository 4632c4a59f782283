import {
  buildFlashcard,
  buildMany,
  buildMetric,
  buildQuestion,
} from '../../../test/builders/content';
import { buildMasteredProgress } from '../../../test/builders/itemProgress';
import { buildDraftContext, buildItemProgress } from '../../../test/builders/userData';
import type { ContentPack } from '../content/types';
import { computeDomainStats } from './stats';
import type { ItemProgress } from './types';

const flashcards = buildMany(3, buildFlashcard);

/** Returns the statistics of D2, the default domain of the builders. */
function computeStats(content: Partial<ContentPack>, records: ItemProgress[]) {
  const { contentIndex, progress } = buildDraftContext(content, records);
  return computeDomainStats(contentIndex, progress).find(({ domain }) => domain.id === 'D2');
}

test('an answered item is mastered from box 3, and learning below it', () => {
  const stats = computeStats({ flashcards }, [
    buildItemProgress(flashcards[0].id, { box: 2 }),
    buildItemProgress(flashcards[1].id, { box: 3 }),
  ]);

  expect(stats).toMatchObject({ itemCount: 3, masteredCount: 1, learningCount: 1 });
});

test('accuracy sums the answers of all items', () => {
  const stats = computeStats({ flashcards }, [
    buildItemProgress(flashcards[0].id, { seen: 9, correct: 3 }),
    buildItemProgress(flashcards[1].id, { seen: 1, correct: 1 }),
  ]);

  expect(stats).toMatchObject({ answerCount: 10, correctCount: 4 });
});

test('itemCount includes locked items', () => {
  expect(computeStats({ flashcards: [buildFlashcard({ isPreview: false })] }, []).itemCount).toBe(
    1,
  );
});

test('a case study question counts toward accuracy but not toward mastery', () => {
  const question = buildQuestion({ caseStudyId: 'C1' });

  expect(computeStats({ questions: [question] }, [buildMasteredProgress(question)])).toMatchObject({
    itemCount: 0,
    masteredCount: 0,
    answerCount: 3,
  });
});

test.each([
  ['an item of another domain', { flashcards: [buildFlashcard({ id: 'X1', domainId: 'D1' })] }],
  [
    'a question of an exam form',
    { questions: [buildQuestion({ id: 'X1', examFormId: 'form-a' })] },
  ],
  ['a metric', { metrics: [buildMetric({ id: 'X1' })] }],
  ['an id that the pack does not contain', {}],
])('the progress of %s is ignored', (_description, content) => {
  expect(computeStats(content, [buildMasteredProgress({ id: 'X1' })])).toMatchObject({
    masteredCount: 0,
    answerCount: 0,
  });
});
