import { z } from 'zod';

import { MIN_FIGURE_WIDTH } from '../../../src/core/figures/layout/marks';
import type { PlottedFigure } from '../../../src/core/figures/types';
import { listLegibilityProblems, listWrappingProblems } from './legibility';

export const HIGHLIGHT_MESSAGE =
  'each of highlightedIndexes must be less than the number of elements';

export function createTextSchema(maxLength: number, columnWidth = MIN_FIGURE_WIDTH): z.ZodString {
  return z
    .string()
    .regex(/^\S(.*\S)?$/, 'must be one non-empty, trimmed line')
    .max(maxLength)
    .superRefine((text, context) => {
      for (const message of listWrappingProblems(text, columnWidth)) context.addIssue(message);
    });
}

export function areIndexesInRange(indexes: number[] | undefined, elements: unknown[]): boolean {
  return (indexes ?? []).every((index) => index < elements.length);
}

/** Runs only on a figure without other issues, since a layout assumes valid data. */
export function checkLegibility({ value, issues }: z.core.ParsePayload<PlottedFigure>): void {
  if (issues.length > 0) return;
  for (const message of listLegibilityProblems(value, MIN_FIGURE_WIDTH)) {
    issues.push({ code: 'custom', input: value, message });
  }
}

export const figureFields = {
  description: createTextSchema(300),
  title: createTextSchema(60).optional(),
};
export const axisFields = {
  xLabel: createTextSchema(40).optional(),
  yLabel: createTextSchema(40).optional(),
};
export const highlightFields = { highlightedIndexes: z.array(z.int().nonnegative()).optional() };
