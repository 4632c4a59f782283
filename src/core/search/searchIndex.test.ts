import {
  buildMetricItem,
  buildTermItem,
  buildTermItems,
  RECORD_FIELDS,
} from '../../../test/search/buildSearchItems';
import { expectMatch, searchPrompts } from '../../../test/search/searchAssertions';
import { createRange } from '../collections';
import type { ContentItem } from '../content/contentItem';
import { createSearchIndex, MAX_QUERY_LENGTH } from './searchIndex';

describe('searched fields', () => {
  test('finds an entry by an alias', () => {
    const term = buildTermItem('Risk priority number', { aliases: ['RPN'] });

    expect(searchPrompts([term], 'rpn')).toEqual(['Risk priority number']);
  });

  test('finds an entry by its definition', () => {
    const term = buildTermItem('Containment', { definition: 'Isolates suspect product.' });

    expect(searchPrompts([term], 'suspect')).toEqual(['Containment']);
  });

  test('finds a metric by its formula', () => {
    expect(searchPrompts([buildMetricItem('Cp', '(USL − LSL) / (6σ)')], 'usl')).toEqual(['Cp']);
  });

  const practiceItems: ContentItem[] = [
    { ...RECORD_FIELDS, type: 'flashcard', front: 'Scope', back: 'Locked', backDetail: 'Locked' },
    { ...RECORD_FIELDS, type: 'drill', statement: 'Scope', answer: true, explanation: 'Locked' },
    {
      ...RECORD_FIELDS,
      type: 'question',
      stem: 'Scope',
      options: ['Locked'],
      correctIndex: 0,
      explanation: 'Locked',
      optionRationales: ['Locked'],
      cognitiveLevel: 'apply',
      relatedEntryIds: [],
    },
  ];

  test.each(practiceItems)('finds a $type by its prompt', (item) => {
    expect(searchPrompts([item], 'scope')).toEqual(['Scope']);
  });

  test.each(practiceItems)('does not find a $type by its answer', (item) => {
    expect(searchPrompts([item], 'locked')).toEqual([]);
  });
});

describe('queries', () => {
  test.each(['', '  '])('returns every item in the given order for %j', (query) => {
    expect(searchPrompts(buildTermItems(['Scope', 'Audit']), query)).toEqual(['Scope', 'Audit']);
  });

  test('returns results after one character', () => {
    expectMatch('s', 'Scope');
  });

  test('requires every word', () => {
    expect(searchPrompts(buildTermItems(['Audit', 'Audit plan', 'Plan']), 'audit plan')).toEqual([
      'Audit plan',
    ]);
  });

  test('accepts words in any order', () => {
    expectMatch('plan audit', 'Audit plan');
  });

  test('treats a single letter before another word as a whole word', () => {
    expect(searchPrompts(buildTermItems(['Pareto chart', 'p chart']), 'p chart')).toEqual([
      'p chart',
    ]);
  });

  test.each(['zzzq', '(', '.*', '\\', '😀', '\ud83d', '__proto__', 'constructor'])(
    'finds nothing for %j',
    (query) => {
      expect(
        searchPrompts(buildTermItems(['Capability index (Cpk)', 'Z score', 'Quality']), query),
      ).toEqual([]);
    },
  );

  test('ignores characters beyond MAX_QUERY_LENGTH', () => {
    expectMatch(`${'audit'.padEnd(MAX_QUERY_LENGTH)}zzzq`, 'Audit');
  });

  test('reports the words that matched in each item', () => {
    const index = createSearchIndex(buildTermItems(['Correction', 'Corrective action']));

    const results = index.searchItems('corr');

    expect(results[0]?.matchedWords).toEqual(['correction']);
  });
});

describe('lazy indexing', () => {
  const terms = createRange(100).map((index) => buildTermItem(`Clause ${index}`));

  test('reports remaining work after the first chunk', () => {
    expect(createSearchIndex(terms).indexNextChunk()).toBe(true);
  });

  test('reports no work without items', () => {
    expect(createSearchIndex([]).indexNextChunk()).toBe(false);
  });

  test('reports no work after enough chunks', () => {
    const index = createSearchIndex(terms);

    const returnValues = terms.map(() => index.indexNextChunk());

    expect(returnValues.at(-1)).toBe(false);
  });

  test('finishes indexing before a search', () => {
    const index = createSearchIndex(terms);
    index.indexNextChunk();

    expect(index.searchItems('clause')).toHaveLength(terms.length);
  });

  test('does not index for a blank query', () => {
    const index = createSearchIndex(terms);

    index.searchItems('');

    expect(index.indexNextChunk()).toBe(true);
  });
});
