import outline from '../../content/outline.json';
import { createRange } from '../../src/core/collections';
import type {
  CaseStudy,
  ContentPack,
  Drill,
  Flashcard,
  GlossaryTerm,
  MetricEntry,
  Question,
} from '../../src/core/content/types';

let recordCount = 0;

/** Returns the fields of a new preview record, in the first topic of its domain. */
function buildRecordFields(idPrefix: string, { domainId = 'D2' }: Partial<Flashcard>) {
  recordCount += 1;
  const topic = outline.topics.find((candidate) => candidate.domainId === domainId).code;
  return { id: `${idPrefix}${recordCount}`, domainId, topic, isPreview: true };
}

export function buildFlashcard(overrides: Partial<Flashcard> = {}): Flashcard {
  const fields = buildRecordFields('F', overrides);
  return {
    ...fields,
    front: `Front of ${fields.id}.`,
    back: `Back of ${fields.id}.`,
    ...overrides,
  };
}

/** The correct option is 'Key' unless `overrides` changes it. */
export function buildQuestion(overrides: Partial<Question> = {}): Question {
  const fields = buildRecordFields('Q', overrides);
  const options = overrides.options ?? ['Key', 'Distractor 1', 'Distractor 2', 'Distractor 3'];
  return {
    ...fields,
    stem: `Stem of ${fields.id}?`,
    options,
    correctIndex: 0,
    explanation: `Explanation of ${fields.id}.`,
    optionRationales: options.map((_option, index) => `Rationale ${index}.`),
    cognitiveLevel: 'apply',
    relatedEntryIds: [],
    ...overrides,
  };
}

export function buildDrill(overrides: Partial<Drill> = {}): Drill {
  const fields = buildRecordFields('T', overrides);
  return {
    ...fields,
    statement: `Statement of ${fields.id}.`,
    answer: true,
    explanation: `Explanation of ${fields.id}.`,
    ...overrides,
  };
}

export function buildTerm(overrides: Partial<GlossaryTerm> = {}): GlossaryTerm {
  const fields = buildRecordFields('G', overrides);
  return {
    ...fields,
    term: `Term ${fields.id}`,
    definition: `Definition of ${fields.id}.`,
    aliases: [],
    related: [],
    matchable: true,
    ...overrides,
  };
}

export function buildMetric(overrides: Partial<MetricEntry> = {}): MetricEntry {
  const fields = buildRecordFields('M', overrides);
  return {
    ...fields,
    name: `Metric ${fields.id}`,
    definition: `Definition of ${fields.id}.`,
    formula: 'y = 2x',
    variables: [{ symbol: 'x', meaning: 'Input' }],
    example: 'An input of 3 gives 6.',
    aliases: [],
    related: [],
    ...overrides,
  };
}

export function buildCaseStudy(overrides: Partial<CaseStudy> = {}): CaseStudy {
  const { id } = buildRecordFields('C', {});
  const table = { type: 'table' as const, columns: ['Lot', 'Minutes'], rows: [['4473', '24']] };
  return {
    id,
    title: `Case ${id}`,
    industry: 'Coatings',
    scenario: `Scenario of ${id}.`,
    exhibits: [{ type: 'log', title: 'Cure log, oven 2', shortTitle: 'Oven log', blocks: [table] }],
    isPreview: true,
    ...overrides,
  };
}

export function buildMany<Value>(
  count: number,
  build: (overrides: Partial<Value>) => Value,
  overrides: Partial<Value> = {},
): Value[] {
  return createRange(count).map(() => build(overrides));
}

/** Returns a pack with the real domains, topics and exam form titles, and only the given records. */
export function buildContentPack(overrides: Partial<ContentPack> = {}): ContentPack {
  return {
    ...outline,
    flashcards: [],
    questions: [],
    drills: [],
    terms: [],
    metrics: [],
    caseStudies: [],
    ...overrides,
  } as ContentPack;
}
