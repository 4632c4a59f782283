/**
 * The `figure` field of a question, term or metric. The fields are documented in
 * src/core/figures/types.ts, and test/sampleFigures.ts has an example of each type.
 * The limits of each type are in figures/chartSchemas.ts and figures/diagramSchemas.ts.
 *
 * For authors:
 * - Supply data only. Scales, ticks, cumulative lines and curves are computed.
 * - `description` says what the figure is, never what it shows: "An X-bar chart of 20 subgroups",
 *   not "... with an upward trend". The app appends the plotted data for screen readers.
 * - Nothing is emphasized unless `highlightedIndexes` (zero-based) or `isHighlighted` says so. In a
 *   question, highlight only what the stem refers to.
 * - The limits on counts and lengths keep a figure readable on a 320 dp screen. A figure is also
 *   rejected if, at that width, a word is wider than its column or a label is clipped or overlaps
 *   another: shorten the text, use fewer columns or change the unit.
 */
import { z } from 'zod';

import type { Figure } from '../../src/core/figures/types';
import { CHART_SCHEMAS } from './figures/chartSchemas';
import { DIAGRAM_SCHEMAS } from './figures/diagramSchemas';

export const figureSchema = z.discriminatedUnion('type', [
  ...CHART_SCHEMAS,
  ...DIAGRAM_SCHEMAS,
]) satisfies z.ZodType<Figure>;
