import { z } from 'zod';

import { MIN_FIGURE_WIDTH } from '../../../src/core/figures/layout/marks';
import { RISK_LEVELS } from '../../../src/core/figures/types';
import {
  areIndexesInRange,
  axisFields,
  checkLegibility,
  createTextSchema,
  figureFields,
  HIGHLIGHT_MESSAGE,
  highlightFields,
} from './commonFields';
import { listWrappingProblems } from './legibility';

/** The widths in dp that the narrow columns of src/ui/figures/diagrams have at MIN_FIGURE_WIDTH. */
const COLUMN_WIDTHS = {
  fishboneSide: 102,
  flowStep: 134,
  flowDecision: 82,
  flowBranch: 74,
  matrixRowLabel: 60,
};
/** The gap and padding around the text of a matrix cell. */
const MATRIX_CELL_SPACING = 12;

const fishboneSchema = z.strictObject({
  type: z.literal('fishbone'),
  ...figureFields,
  effect: createTextSchema(48),
  categories: z
    .array(
      z.strictObject({
        label: createTextSchema(20, COLUMN_WIDTHS.fishboneSide),
        causes: z.array(createTextSchema(36, COLUMN_WIDTHS.fishboneSide)).max(4),
      }),
    )
    .min(2)
    .max(6),
});

const flowText = createTextSchema(48, COLUMN_WIDTHS.flowStep);
const decisionText = createTextSchema(22, COLUMN_WIDTHS.flowDecision);

const flowStepSchema = z
  .strictObject({
    label: flowText,
    items: z.array(flowText).min(1).max(5).optional(),
    branch: z
      .strictObject({
        answer: z.enum(['Yes', 'No']),
        label: createTextSchema(32, COLUMN_WIDTHS.flowBranch),
      })
      .optional(),
  })
  .refine(({ branch, items }) => !branch || !items, 'a step with a branch must have no items')
  .refine(
    ({ branch, label }) => !branch || decisionText.safeParse(label).success,
    'the label of a step with a branch must have at most 22 characters, in words of about 11',
  );

const processFlowSchema = z
  .strictObject({
    type: z.literal('processFlow'),
    ...figureFields,
    ...highlightFields,
    steps: z
      .array(flowStepSchema)
      .min(2)
      .max(9)
      .refine((steps) => !steps.at(-1)?.branch, 'the last step must have no branch'),
  })
  .refine((flow) => areIndexesInRange(flow.highlightedIndexes, flow.steps), HIGHLIGHT_MESSAGE);

const cycleSchema = z
  .strictObject({
    type: z.literal('cycle'),
    ...figureFields,
    ...highlightFields,
    steps: z
      .array(
        z.strictObject({ label: createTextSchema(10), detail: createTextSchema(80).optional() }),
      )
      .min(3)
      .max(6),
  })
  .refine((cycle) => areIndexesInRange(cycle.highlightedIndexes, cycle.steps), HIGHLIGHT_MESSAGE)
  .check(checkLegibility);

const matrixCellSchema = z.strictObject({
  label: createTextSchema(24).optional(),
  items: z.array(createTextSchema(40)).min(1).max(3).optional(),
  level: z.enum(RISK_LEVELS).optional(),
  isHighlighted: z.boolean().optional(),
});

const matrixSchema = z
  .strictObject({
    type: z.literal('matrix'),
    ...figureFields,
    ...axisFields,
    rows: z.array(z.array(matrixCellSchema).min(2).max(5)).min(2).max(5),
    rowLabels: z.array(createTextSchema(20, COLUMN_WIDTHS.matrixRowLabel)).optional(),
    columnLabels: z.array(createTextSchema(20)).optional(),
  })
  .refine(
    ({ rows, rowLabels }) => !rowLabels || rowLabels.length === rows.length,
    'rowLabels and rows must have the same length',
  )
  .refine(
    ({ rows, columnLabels }) =>
      rows.every((cells) => cells.length === (columnLabels ?? rows[0])?.length),
    'columnLabels and each row must have the same length',
  )
  .superRefine(({ rows, rowLabels, columnLabels = [] }, context) => {
    const gridWidth = MIN_FIGURE_WIDTH - (rowLabels ? COLUMN_WIDTHS.matrixRowLabel : 0);
    const columnWidth =
      gridWidth / Math.max(...rows.map((cells) => cells.length)) - MATRIX_CELL_SPACING;
    const cellTexts = rows.flat().flatMap(({ label = '', items = [] }) => [label, ...items]);
    const text = [...columnLabels, ...cellTexts].join(' ');
    for (const message of listWrappingProblems(text, columnWidth)) context.addIssue(message);
  });

export const DIAGRAM_SCHEMAS = [
  fishboneSchema,
  processFlowSchema,
  cycleSchema,
  matrixSchema,
] as const;
