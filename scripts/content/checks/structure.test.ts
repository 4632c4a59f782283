import {
  buildCaseStudy,
  buildContentPack,
  buildDrill,
  buildFlashcard,
  buildQuestion,
} from '../../../test/builders/content';
import {
  findCaseStudyErrors,
  findDuplicateIds,
  findLinkErrors,
  findSchemaErrors,
  findTopicErrors,
} from './structure';

test('reports a correctIndex outside the options', () => {
  const pack = buildContentPack({
    questions: [buildQuestion({ id: 'Q017', correctIndex: 4, relatedEntryIds: ['G1'] })],
  });

  expect(findSchemaErrors(pack)).toEqual(['correctIndex must be 0..3, received 4 (Q017)']);
});

test('reports an id that two record types share', () => {
  const pack = buildContentPack({
    flashcards: [buildFlashcard({ id: 'X1' })],
    drills: [buildDrill({ id: 'X1' })],
  });

  expect(findDuplicateIds(pack)).toEqual(['id must be unique (X1)']);
});

test('reports a topic of another domain', () => {
  const pack = buildContentPack({
    drills: [buildDrill({ id: 'T1', domainId: 'D1', topic: 'V.A' })],
  });

  expect(findTopicErrors(pack)).toEqual(['topic must belong to D1, received V.A (T1)']);
});

test('reports a link to a missing entry', () => {
  const pack = buildContentPack({
    questions: [buildQuestion({ id: 'Q1', relatedEntryIds: ['G-missing'] })],
  });

  expect(findLinkErrors(pack, pack)).toEqual([
    'link must name another reference entry, received G-missing (Q1)',
  ]);
});

test('reports a case study without questions', () => {
  const pack = buildContentPack({ caseStudies: [buildCaseStudy({ id: 'C1' })] });

  expect(findCaseStudyErrors(pack)).toEqual(['question count must be 5..7, received 0 (C1)']);
});
