import {
  buildCaseStudy,
  buildContentPack,
  buildDrill,
  buildFlashcard,
  buildMetric,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { createContentIndex, findCaseStudy, findItems, sortByTopic } from './contentIndex';
import { isPracticeCaseQuestion } from './contentItem';
import { DOMAIN_IDS } from './types';

const card = buildFlashcard();
const question = buildQuestion();
const drill = buildDrill();
const term = buildTerm();
const metric = buildMetric();
const caseStudy = buildCaseStudy();
const caseQuestion = buildQuestion({ caseStudyId: caseStudy.id });
const examQuestions = [
  buildQuestion({ examFormId: 'form-a' }),
  buildQuestion({ examFormId: 'form-a', caseStudyId: 'exam-case' }),
];
const pack = buildContentPack({
  flashcards: [card],
  questions: [question, caseQuestion, ...examQuestions],
  drills: [drill],
  terms: [term, buildTerm({ matchable: false })],
  metrics: [metric],
  caseStudies: [caseStudy],
});
const contentIndex = createContentIndex(pack);

describe('createContentIndex', () => {
  test('lists flashcards, standalone questions, drills and matchable terms as practice items', () => {
    expect(contentIndex.practiceItems).toMatchObject([card, question, drill, term]);
  });

  test('excludes exam forms from the practice case questions', () => {
    expect(contentIndex.questions.filter(isPracticeCaseQuestion)).toMatchObject([caseQuestion]);
  });

  test('sorts the domains by their order', () => {
    const { domains } = createContentIndex({ ...pack, domains: pack.domains.toReversed() });

    expect(domains.map(({ id }) => id)).toEqual(DOMAIN_IDS);
  });

  test('throws when the pack lacks a domain', () => {
    expect(() => createContentIndex({ ...pack, domains: pack.domains.slice(1) })).toThrow(
      'pack.domains must contain domainId D1',
    );
  });
});

test('findItems keeps the order of the ids and ignores an unknown one', () => {
  expect(findItems(contentIndex, [metric.id, 'retired', card.id])).toMatchObject([metric, card]);
});

test('findCaseStudy returns the case study of a question', () => {
  expect(findCaseStudy(contentIndex, { ...caseQuestion, type: 'question' })).toBe(caseStudy);
});

test('sortByTopic follows the outline, where IV.A.2 precedes IV.A.10', () => {
  expect(sortByTopic(contentIndex, [{ topic: 'IV.A.10' }, { topic: 'IV.A.2' }])).toEqual([
    { topic: 'IV.A.2' },
    { topic: 'IV.A.10' },
  ]);
});
