import { findCueErrors } from '../scripts/content/checks/cues';
import {
  findCaseStudyErrors,
  findDuplicateIds,
  findLinkErrors,
  findSchemaErrors,
  findTopicErrors,
} from '../scripts/content/checks/structure';
import {
  findDuplicateOptions,
  findMatchableTermErrors,
  findPositionReferences,
  findSimilarPrompts,
} from '../scripts/content/checks/wording';
import { readContentPack } from '../scripts/content/contentFiles';
import { listPendingSubjects, readReviewRuns } from '../scripts/content/review/reviewLog';
import { createContentIndex } from '../src/core/content/contentIndex';
import { contentPack } from './contentPack';

test('contentPack.ts imports every content file', () => {
  expect(contentPack).toEqual(readContentPack());
});

test.each([
  ['every record matches its schema', findSchemaErrors],
  ['ids are unique across record types', findDuplicateIds],
  ['every topic belongs to the domain of its record', findTopicErrors],
  ['every link names a reference entry', (pack) => findLinkErrors(pack, pack)],
  ['every case study has 5 to 7 questions of its own', findCaseStudyErrors],
  ['no text refers to the position of an option', findPositionReferences],
  ['the options of a question are distinct', findDuplicateOptions],
  ['no two prompts are nearly equal', findSimilarPrompts],
  ['a matchable definition is short and omits its term', findMatchableTermErrors],
  ['wording does not reveal the keys of the whole bank', findCueErrors],
])('%s', (_name, findErrors) => {
  expect(findErrors(contentPack)).toEqual([]);
});

test('wording does not reveal the keys of the standalone practice questions', () => {
  const questions = createContentIndex(contentPack).practiceItemsByMode.mcq;

  expect(findCueErrors({ questions, drills: [] })).toEqual([]);
});

test.each(contentPack.examForms)('wording does not reveal the keys of $id', ({ id }) => {
  const questions = contentPack.questions.filter(({ examFormId }) => examFormId === id);

  expect(findCueErrors({ questions, drills: [] })).toEqual([]);
});

test.each(['blind-answer', 'fact-check'])(
  'the current text of every item passed the %s review',
  (pass) => {
    expect(listPendingSubjects(pass, contentPack).map(({ id }) => id)).toEqual([]);
  },
);

test('every question has the cognitive level that its latest reviewer assigned', () => {
  const results = readReviewRuns('blind-answer').flatMap((run) => run.results);
  const levelById = new Map(results.map(({ id, level }) => [id, level]));

  const mislabeledQuestions = contentPack.questions.filter(
    ({ id, cognitiveLevel }) => cognitiveLevel !== levelById.get(id),
  );

  expect(mislabeledQuestions.map(({ id }) => id)).toEqual([]);
});
