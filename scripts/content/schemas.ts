import { z } from 'zod';

import {
  COGNITIVE_LEVELS,
  DOMAIN_IDS,
  EXHIBIT_TYPES,
  OPTION_COUNT,
  type CaseStudy,
  type Drill,
  type Flashcard,
  type GlossaryTerm,
  type MetricEntry,
  type Question,
} from '../../src/core/content/types';
import { figureSchema } from './figureSchema';

const MAX_TAB_LABEL_LENGTH = 14;

const text = z.string().regex(/^\S(.*\S)?$/s, 'must be non-empty and trimmed');
const recordFields = {
  id: text,
  domainId: z.enum(DOMAIN_IDS),
  topic: text,
  isPreview: z.boolean(),
};
const entryFields = {
  ...recordFields,
  definition: text,
  aliases: z.array(text),
  related: z.array(text).min(1),
  figure: figureSchema.optional(),
};

const flashcardSchema = z.strictObject({
  ...recordFields,
  front: text,
  back: text,
  backDetail: text.optional(),
}) satisfies z.ZodType<Flashcard>;

const questionSchema = z.strictObject({
  ...recordFields,
  stem: text,
  options: z.array(text).length(OPTION_COUNT),
  correctIndex: z.literal([0, 1, 2, 3], {
    error: (issue) => `must be 0..3, received ${JSON.stringify(issue.input)}`,
  }),
  explanation: text,
  optionRationales: z.array(text).length(OPTION_COUNT),
  cognitiveLevel: z.enum(COGNITIVE_LEVELS),
  relatedEntryIds: z.array(text).min(1),
  caseStudyId: text.optional(),
  examFormId: text.optional(),
  figure: figureSchema.optional(),
}) satisfies z.ZodType<Question>;

const drillSchema = z.strictObject({
  ...recordFields,
  statement: text,
  answer: z.boolean(),
  explanation: text,
}) satisfies z.ZodType<Drill>;

const termSchema = z.strictObject({
  ...entryFields,
  term: text,
  detail: text.optional(),
  synonymIds: z.array(text).optional(),
  matchable: z.boolean(),
}) satisfies z.ZodType<GlossaryTerm>;

const metricSchema = z.strictObject({
  ...entryFields,
  name: text,
  formula: text,
  variables: z.array(z.strictObject({ symbol: text, meaning: text })).min(1),
  example: text,
  exampleEquations: z.array(text).optional(),
}) satisfies z.ZodType<MetricEntry>;

const exhibitBlockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('heading'), text }),
  z.strictObject({ type: z.literal('paragraph'), text }),
  z.strictObject({
    type: z.literal('fields'),
    fields: z.array(z.strictObject({ label: text, value: text })),
  }),
  z.strictObject({
    type: z.literal('list'),
    items: z.array(z.strictObject({ marker: text, text })),
  }),
  z
    .strictObject({
      type: z.literal('table'),
      columns: z.array(text).min(2).max(5),
      rows: z.array(z.array(z.string())),
    })
    .refine(
      (table) => table.rows.every((row) => row.length === table.columns.length),
      'each row must have one cell per column',
    ),
]);

const caseStudySchema = z.strictObject({
  id: text,
  title: text,
  industry: text,
  scenario: text,
  exhibits: z
    .array(
      z.strictObject({
        type: z.enum(EXHIBIT_TYPES),
        title: text,
        shortTitle: text.max(MAX_TAB_LABEL_LENGTH),
        documentNumber: text.optional(),
        blocks: z.array(exhibitBlockSchema).min(1),
      }),
    )
    .min(3)
    .max(5),
  isPreview: z.boolean(),
  examFormId: text.optional(),
}) satisfies z.ZodType<CaseStudy>;

export const RECORD_SCHEMAS = {
  flashcards: flashcardSchema,
  questions: questionSchema,
  drills: drillSchema,
  terms: termSchema,
  metrics: metricSchema,
  caseStudies: caseStudySchema,
};
