import {
  buildDrill,
  buildFlashcard,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { buildMissedProgress } from '../../../test/builders/itemProgress';
import { buildDraftContext } from '../../../test/builders/userData';
import { listStudyPool } from './studyPool';

const card = buildFlashcard();
const lockedCard = buildFlashcard({ domainId: 'D1', isPreview: false });
const question = buildQuestion();
const drill = buildDrill();
const term = buildTerm();
const context = buildDraftContext(
  { flashcards: [card, lockedCard], questions: [question], drills: [drill], terms: [term] },
  [drill, lockedCard].map(buildMissedProgress),
);

test.each([
  ['card', card],
  ['mcq', question],
  ['tf', drill],
  ['match', term],
  ['review', drill],
] as const)('the %s pool of a domain has only its items of that mode', (mode, expectedRecord) => {
  expect(listStudyPool(context, mode, 'D2')).toMatchObject([expectedRecord]);
});

test('the pool of all domains includes locked items', () => {
  expect(listStudyPool(context, 'card', 'all')).toMatchObject([card, lockedCard]);
});
