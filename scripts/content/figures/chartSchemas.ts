import { z } from 'zod';

import type { LabeledValue } from '../../../src/core/figures/types';
import {
  areIndexesInRange,
  axisFields,
  checkLegibility,
  createTextSchema,
  figureFields,
  HIGHLIGHT_MESSAGE,
  highlightFields,
} from './commonFields';

const MAX_POINT_COUNT = 25;

function isParetoOrder(categories: LabeledValue[]): boolean {
  const ranked = categories.at(-1)?.label === 'Other' ? categories.slice(0, -1) : categories;
  return ranked.every(({ value }, index) => value <= (ranked[index - 1]?.value ?? Infinity));
}

function areDistinguishable(series: { name?: string }[]): boolean {
  return series.length === 1 || series.every(({ name }) => name !== undefined);
}

const chartFields = { ...figureFields, ...axisFields, ...highlightFields };
const seriesName = createTextSchema(24).optional();

const specificationLimits = z
  .strictObject({ lower: z.number().optional(), upper: z.number().optional() })
  .refine(({ lower = -Infinity, upper = Infinity }) => lower < upper, 'lower must be below upper')
  .optional();

const controlChartSchema = z
  .strictObject({
    type: z.literal('controlChart'),
    ...chartFields,
    values: z.array(z.number()).min(5).max(MAX_POINT_COUNT),
    centerLine: z.number(),
    upperControlLimit: z.number(),
    lowerControlLimit: z.number(),
    hasSigmaZones: z.boolean().optional(),
    specificationLimits,
  })
  .refine(
    (chart) =>
      chart.lowerControlLimit < chart.centerLine && chart.centerLine < chart.upperControlLimit,
    'centerLine must be between lowerControlLimit and upperControlLimit',
  )
  .refine((chart) => areIndexesInRange(chart.highlightedIndexes, chart.values), HIGHLIGHT_MESSAGE)
  .check(checkLegibility);

const runSeriesSchema = z
  .strictObject({
    name: seriesName,
    values: z.array(z.number()).min(3).max(MAX_POINT_COUNT),
    ...highlightFields,
  })
  .refine(
    (series) => areIndexesInRange(series.highlightedIndexes, series.values),
    HIGHLIGHT_MESSAGE,
  );

const runChartSchema = z
  .strictObject({
    type: z.literal('runChart'),
    ...figureFields,
    ...axisFields,
    series: z
      .array(runSeriesSchema)
      .min(1)
      .max(2)
      .refine(areDistinguishable, 'each of several series must have a name'),
    pointLabels: z.array(createTextSchema(7)).optional(),
    referenceLine: z.strictObject({ label: createTextSchema(24), value: z.number() }).optional(),
  })
  .refine(
    ({ series, pointLabels }) =>
      series.every(({ values }) => values.length === (pointLabels ?? series[0]?.values)?.length),
    'pointLabels and the values of each series must have the same length',
  )
  .check(checkLegibility);

const paretoChartSchema = z
  .strictObject({
    type: z.literal('paretoChart'),
    ...chartFields,
    categories: z
      .array(z.strictObject({ label: createTextSchema(16), value: z.number().positive().max(999) }))
      .min(3)
      .max(7)
      .refine(isParetoOrder, 'values must descend, except for a final "Other"'),
  })
  .refine(
    (chart) => areIndexesInRange(chart.highlightedIndexes, chart.categories),
    HIGHLIGHT_MESSAGE,
  )
  .check(checkLegibility);

const barChartSchema = z
  .strictObject({
    type: z.literal('barChart'),
    ...chartFields,
    categories: z
      .array(z.strictObject({ label: createTextSchema(28), value: z.number().nonnegative() }))
      .min(2)
      .max(8)
      .refine((categories) => categories.some(({ value }) => value > 0), 'one value must exceed 0'),
    valueSuffix: z.string().min(1).max(6).optional(),
  })
  .refine(
    (chart) => areIndexesInRange(chart.highlightedIndexes, chart.categories),
    HIGHLIGHT_MESSAGE,
  );

const histogramSchema = z
  .strictObject({
    type: z.literal('histogram'),
    ...chartFields,
    firstBinStart: z.number(),
    binWidth: z.number().positive(),
    counts: z
      .array(z.int().nonnegative())
      .min(4)
      .max(14)
      .refine((counts) => counts.some((count) => count > 0), 'one count must exceed 0'),
    specificationLimits,
  })
  .refine((chart) => areIndexesInRange(chart.highlightedIndexes, chart.counts), HIGHLIGHT_MESSAGE)
  .check(checkLegibility);

const scatterDiagramSchema = z
  .strictObject({
    type: z.literal('scatterDiagram'),
    ...chartFields,
    points: z
      .array(z.strictObject({ x: z.number(), y: z.number() }))
      .min(5)
      .max(MAX_POINT_COUNT)
      .refine((points) => new Set(points.map(({ x }) => x)).size > 1, 'x must vary'),
    hasTrendLine: z.boolean().optional(),
  })
  .refine((chart) => areIndexesInRange(chart.highlightedIndexes, chart.points), HIGHLIGHT_MESSAGE)
  .check(checkLegibility);

const distributionSchema = z
  .strictObject({
    type: z.literal('distribution'),
    ...figureFields,
    ...axisFields,
    curves: z
      .array(
        z.strictObject({
          name: seriesName,
          mean: z.number(),
          standardDeviation: z.number().positive(),
        }),
      )
      .min(1)
      .max(3)
      .refine(areDistinguishable, 'each of several curves must have a name'),
    hasSigmaZones: z.boolean().optional(),
    specificationLimits,
  })
  .refine(
    ({ curves, hasSigmaZones }) => !hasSigmaZones || curves.length === 1,
    'hasSigmaZones requires exactly one curve',
  )
  .check(checkLegibility);

const samplingPlanSchema = z
  .strictObject({ sampleSize: z.int().min(2).max(2000), acceptanceNumber: z.int().min(0).max(21) })
  .refine(
    (plan) => plan.acceptanceNumber < plan.sampleSize,
    'acceptanceNumber must be less than sampleSize',
  );

const ocCurveSchema = z
  .strictObject({
    type: z.literal('ocCurve'),
    ...figureFields,
    ...axisFields,
    plans: z.array(samplingPlanSchema).min(1).max(3),
    markers: z
      .array(z.strictObject({ label: createTextSchema(8), value: z.number().positive().max(100) }))
      .max(2)
      .optional(),
  })
  .check(checkLegibility);

export const CHART_SCHEMAS = [
  controlChartSchema,
  runChartSchema,
  paretoChartSchema,
  barChartSchema,
  histogramSchema,
  scatterDiagramSchema,
  distributionSchema,
  ocCurveSchema,
] as const;
