import { createContentIndex, filterByDomain } from '../src/core/content/contentIndex';
import { contentPack } from './contentPack';

const { practiceItemsByMode } = createContentIndex(contentPack);
const { domains, topics, questions, terms, metrics, caseStudies, examForms } = contentPack;
const practiceCases = caseStudies.filter(({ examFormId }) => examFormId === undefined);

function filterPreviews(records) {
  return records.filter(({ isPreview }) => isPreview);
}

function filterWithFigure(records) {
  return records.filter(({ figure }) => figure !== undefined);
}

test.each([
  [870, 'questions', questions],
  [500, 'standalone practice questions', practiceItemsByMode.mcq],
  [350, 'flashcards', practiceItemsByMode.card],
  [200, 'drills', practiceItemsByMode.tf],
  [250, 'terms', terms],
  [200, 'matchable terms', practiceItemsByMode.match],
  [70, 'models and metrics', metrics],
  [8, 'practice case studies', practiceCases],
  [25, 'reference entries with a figure', filterWithFigure([...terms, ...metrics])],
  [30, 'practice questions with a figure', filterWithFigure(practiceItemsByMode.mcq)],
  [10, 'preview terms', filterPreviews(terms)],
  [10, 'preview models and metrics', filterPreviews(metrics)],
])('the pack has at least %i %s', (minimumCount, _name, records) => {
  expect(records.length).toBeGreaterThanOrEqual(minimumCount);
});

test.each([
  [3, 'mcq'],
  [2, 'card'],
  [1, 'tf'],
])('every topic has at least %i %s items', (minimumCount, mode) => {
  const items = practiceItemsByMode[mode];

  const sparseTopics = topics.filter(
    ({ code }) => items.filter(({ topic }) => topic === code).length < minimumCount,
  );

  expect(sparseTopics).toEqual([]);
});

describe.each(domains)('$name', ({ id, weight }) => {
  test.each(['mcq', 'card', 'tf'])(
    'has a share of %s items within 2 points of its weight',
    (mode) => {
      const items = practiceItemsByMode[mode];

      const share = filterByDomain(items, id).length / items.length;

      expect(Math.abs(share - weight)).toBeLessThanOrEqual(0.02);
    },
  );

  test.each(['mcq', 'card', 'tf', 'match'])('has at least 5 preview %s items', (mode) => {
    expect(
      filterPreviews(filterByDomain(practiceItemsByMode[mode], id)).length,
    ).toBeGreaterThanOrEqual(5);
  });

  test('has the preview questions for its share of a free 25-question exam', () => {
    const previewQuestions = filterPreviews(filterByDomain(practiceItemsByMode.mcq, id));

    expect(previewQuestions.length).toBeGreaterThanOrEqual(Math.ceil(25 * weight));
  });
});

test('the risk priority number entry is a preview', () => {
  expect(metrics.find(({ name }) => name === 'Risk priority number').isPreview).toBe(true);
});

test('one practice case study is a preview', () => {
  expect(filterPreviews(practiceCases)).toHaveLength(1);
});

test('each practice case study has its own industry', () => {
  expect(new Set(practiceCases.map(({ industry }) => industry)).size).toBe(practiceCases.length);
});

describe.each(examForms)('$title', ({ id }) => {
  const formQuestions = questions.filter(({ examFormId }) => examFormId === id);

  test('has 41, 49, 33, 25 and 17 questions by domain', () => {
    expect(domains.map((domain) => filterByDomain(formQuestions, domain.id).length)).toEqual([
      41, 49, 33, 25, 17,
    ]);
  });

  test('has 3 or 4 case studies', () => {
    expect([3, 4]).toContain(caseStudies.filter(({ examFormId }) => examFormId === id).length);
  });

  test('has 18 to 24 questions in case studies', () => {
    const caseQuestionCount = formQuestions.filter(
      ({ caseStudyId }) => caseStudyId !== undefined,
    ).length;

    expect(caseQuestionCount).toBeGreaterThanOrEqual(18);
    expect(caseQuestionCount).toBeLessThanOrEqual(24);
  });

  test('has no preview question', () => {
    expect(filterPreviews(formQuestions)).toEqual([]);
  });
});
