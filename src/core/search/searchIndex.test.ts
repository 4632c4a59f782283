import fc from 'fast-check';

import { createRange } from '../collections';
import {
  getItemPrompt,
  type ContentItem,
  type MetricItem,
  type TermItem,
} from '../content/contentItem';
import { createSearchIndex, MAX_QUERY_LENGTH } from './searchIndex';
import { splitWords } from './tokens';

const RECORD_FIELDS = { id: 'X1', domainId: 'D1', topic: 'I.A', isPreview: true } as const;

function buildTerm(term: string, overrides: Partial<TermItem> = {}): TermItem {
  return {
    ...RECORD_FIELDS,
    type: 'term',
    term,
    definition: '',
    aliases: [],
    related: [],
    matchable: true,
    ...overrides,
  };
}

function buildTerms(names: string[]): TermItem[] {
  return names.map((name) => buildTerm(name));
}

function buildMetric(name: string, formula: string): MetricItem {
  return {
    ...RECORD_FIELDS,
    type: 'metric',
    name,
    formula,
    definition: '',
    variables: [],
    example: '',
    aliases: [],
    related: [],
  };
}

function searchPrompts(items: ContentItem[], query: string): string[] {
  return createSearchIndex(items)
    .searchItems(query)
    .map(({ item }) => getItemPrompt(item));
}

function expectMatch(query: string, name: string): void {
  expect(searchPrompts(buildTerms([name, 'Kaizen']), query)).toEqual([name]);
}

/** The item named `query` always matches, so typo correction cannot be what finds `name`. */
function expectMatchWithoutCorrection(query: string, name: string): void {
  expect(searchPrompts(buildTerms([name, query, 'Kaizen']), query).sort()).toEqual(
    [name, query].sort(),
  );
}

describe('searched fields', () => {
  test('finds an entry by an alias', () => {
    const term = buildTerm('Risk priority number', { aliases: ['RPN'] });

    expect(searchPrompts([term], 'rpn')).toEqual(['Risk priority number']);
  });

  test('finds an entry by its definition', () => {
    const term = buildTerm('Containment', { definition: 'Isolates suspect product.' });

    expect(searchPrompts([term], 'suspect')).toEqual(['Containment']);
  });

  test('finds a metric by its formula', () => {
    expect(searchPrompts([buildMetric('Cp', '(USL − LSL) / (6σ)')], 'usl')).toEqual(['Cp']);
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
    expect(searchPrompts(buildTerms(['Scope', 'Audit']), query)).toEqual(['Scope', 'Audit']);
  });

  test('returns results after one character', () => {
    expectMatch('s', 'Scope');
  });

  test('requires every word', () => {
    expect(searchPrompts(buildTerms(['Audit', 'Audit plan', 'Plan']), 'audit plan')).toEqual([
      'Audit plan',
    ]);
  });

  test('accepts words in any order', () => {
    expectMatch('plan audit', 'Audit plan');
  });

  test('treats a single letter before another word as a whole word', () => {
    expect(searchPrompts(buildTerms(['Pareto chart', 'p chart']), 'p chart')).toEqual(['p chart']);
  });

  test.each(['zzzq', '(', '.*', '\\', '😀', '\ud83d', '__proto__', 'constructor'])(
    'finds nothing for %j',
    (query) => {
      expect(
        searchPrompts(buildTerms(['Capability index (Cpk)', 'Z score', 'Quality']), query),
      ).toEqual([]);
    },
  );

  test('ignores characters beyond MAX_QUERY_LENGTH', () => {
    expectMatch(`${'audit'.padEnd(MAX_QUERY_LENGTH)}zzzq`, 'Audit');
  });

  test('reports the words that matched in each item', () => {
    const index = createSearchIndex(buildTerms(['Correction', 'Corrective action']));

    const results = index.searchItems('corr');

    expect(results[0]?.matchedWords).toEqual(['correction']);
  });
});

describe('equivalent forms', () => {
  test.each([
    ['PARETO', 'Pareto'],
    ['Paréto', 'Pareto'],
    ['resume', 'Résumé'],
  ])('ignores case and accents: %s finds %s', expectMatchWithoutCorrection);

  test.each([
    ['auditor’s', "Auditor's notes"],
    ["auditor's", 'Auditor’s notes'],
    ['auditor’s', 'Auditor'],
    ['producers risk', "Producer's risk"],
  ])('ignores apostrophes: %s finds %s', expectMatchWithoutCorrection);

  test.each([
    ['poka yoke', 'Poka-yoke'],
    ['pokayoke', 'Poka-yoke'],
    ['poka-yoke', 'Poka yoke'],
    ['non-conformity', 'Nonconformity'],
    ['non conformities', 'Nonconformity'],
    ['major non con', 'Major nonconformity'],
    ['followup', 'Follow up audit'],
    ['plandocheckact', 'Plan–do–check–act'],
  ])('ignores hyphens and spaces: %s finds %s', expectMatchWithoutCorrection);

  test.each([
    ['audits', 'Audit'],
    ['processes', 'Process'],
    ['parties', 'Third party'],
    ['party', 'Interested parties'],
    ['criteria', 'Criterion'],
    ['criterion', 'Audit criteria'],
    ['analyses', 'Trend analysis'],
    ['KPIs', 'KPI'],
  ])('ignores plurals: %s finds %s', expectMatchWithoutCorrection);

  const spellings = [
    ['organisation', 'Organization'],
    ['programmes', 'Program'],
    ['gauge', 'Gage'],
    ['gage', 'Gauge'],
    ['centre line', 'Centerline'],
    ['behaviour', 'Behavior'],
    ['analyse', 'Analyze'],
    ['judgemental', 'Judgmental'],
    ['labelling', 'Labeling'],
  ];

  test.each(spellings)('matches every prefix of the spelling %s to %s', (query, name) => {
    for (const index of createRange(query.length)) {
      expectMatchWithoutCorrection(query.slice(0, index + 1), name);
    }
  });

  test.each([
    ['R.P.N.', 'RPN'],
    ['us', 'U.S. regulation'],
    ['R&R', 'Gage R&R'],
    ['r & r', 'Gage R&R'],
    ['r and r', 'Gage R&R'],
    ['gage rr', 'Gage R&R'],
  ])('ignores punctuation in abbreviations: %s finds %s', expectMatchWithoutCorrection);

  const symbols = [
    ['3σ', '3 sigma'],
    ['\u03bc', 'mu'],
    ['\u00b5', 'mu'],
    ['√n', 'sqrt n'],
    ['x̄', 'x-bar'],
    ['X̄', 'xbar'],
    ['95%', '95 percent'],
    ['5 whys', 'five whys'],
    ['6σ', 'six sigma'],
    ['1st party', 'first-party'],
    ['cause & effect', 'cause-and-effect'],
  ];

  test.each(symbols)('matches the symbol %s to the words %s', expectMatchWithoutCorrection);

  test.each(symbols)('finds the symbol %s by the words %s', (symbol, words) => {
    expectMatchWithoutCorrection(words, symbol);
  });
});

describe('typos', () => {
  test.each([
    ['an inserted letter', 'paretto', 'Pareto'],
    ['a deleted letter', 'corective', 'Corrective action'],
    ['a substituted letter', 'kalibration', 'Calibration'],
    ['transposed letters', 'auidt', 'Audit'],
    ['transposed letters in an abbreviation', 'ckp', 'Cpk'],
    ['a typo in a partly typed word', 'noncomfor', 'Nonconformity'],
    ['missing spaces', 'rootcauseanalysis', 'Root cause analysis'],
  ])('tolerates %s', (_description, query, name) => {
    expectMatch(query, name);
  });

  test('corrects a typo that is a word of another item', () => {
    expect(searchPrompts(buildTerms(['Audit trail', 'Trial']), 'audit trial')).toEqual([
      'Audit trail',
    ]);
  });

  test('adds no typo matches to a query that has real matches', () => {
    expect(searchPrompts(buildTerms(['Lean', 'Mean']), 'mean')).toEqual(['Mean']);
  });

  test('does not tolerate two typos in a word', () => {
    expect(searchPrompts(buildTerms(['Calibration']), 'calabrasion')).toEqual([]);
  });

  test('does not correct a number', () => {
    expect(searchPrompts(buildTerms(['ISO 9001']), '9004')).toEqual([]);
  });
});

describe('ranking', () => {
  const exactName = buildTerm('CAR');
  const exactAlias = buildTerm('Action request', { aliases: ['CAR'] });
  const namePrefix = buildTerm('Card');
  const aliasPrefix = buildTerm('Kanban', { aliases: ['Card system'] });
  const wordInName = buildTerm('Due care');
  const wordInDefinition = buildTerm('Closure', { definition: 'Ends a CAR.' });

  test.each([
    ['an exact name before an exact alias', exactName, exactAlias],
    ['an exact alias before a name prefix', exactAlias, namePrefix],
    ['a name prefix before an alias prefix', namePrefix, aliasPrefix],
    ['an alias prefix before a later word of a name', aliasPrefix, wordInName],
    ['a word of a name before a word of a definition', wordInName, wordInDefinition],
  ])('lists %s', (_description, first, second) => {
    expect(searchPrompts([second, first], 'car')).toEqual([first.term, second.term]);
  });

  test('lists an equivalent name before a name prefix', () => {
    expect(searchPrompts(buildTerms(['5 whys form', 'Five whys']), '5 why')).toEqual([
      'Five whys',
      '5 whys form',
    ]);
  });

  test('ranks typo matches by the corrected query', () => {
    expect(searchPrompts(buildTerms(['Desk audit', 'Audit plan', 'Audit']), 'auidt')).toEqual([
      'Audit',
      'Audit plan',
      'Desk audit',
    ]);
  });

  test('keeps the given order within a rank', () => {
    expect(searchPrompts(buildTerms(['Audit scope', 'Audit plan']), 'aud')).toEqual([
      'Audit scope',
      'Audit plan',
    ]);
  });
});

describe('lazy indexing', () => {
  const terms = createRange(100).map((index) => buildTerm(`Clause ${index}`));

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

describe('properties', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const anyWord = fc.oneof(
    fc.stringMatching(/^[A-Za-z0-9]{1,8}$/),
    fc.constantFrom('Audit', 'audits', 'auditor’s', 'p', '5', 'five', 'σ', 'x̄', 'R&R', '(Cpk)'),
  );
  const anyName = fc
    .tuple(fc.array(anyWord, { minLength: 1, maxLength: 4 }), fc.constantFrom(' ', '-'))
    .map(([words, separator]) => words.join(separator));

  test('never throws', () => {
    fc.assert(
      fc.property(fc.array(anyText), anyText, (names, query) => {
        expect(() => searchPrompts(buildTerms(names), query)).not.toThrow();
      }),
    );
  });

  test('lists every entry first for its own name', () => {
    const distinctNames = fc.uniqueArray(anyName, {
      selector: (name) => splitWords(name).join(''),
    });

    fc.assert(
      fc.property(distinctNames, (names) => {
        const index = createSearchIndex(buildTerms(names));

        expect(names.map((name) => index.searchItems(name)[0]?.item.term)).toEqual(names);
      }),
    );
  });
});
