import {
  extent,
  linearRegression,
  linearRegressionLine,
  normalDistribution,
  sum,
} from 'simple-statistics';

import { calculateParetoShare } from '../calculations/formulas/pareto';
import { listEvenSamples } from './scales';
import type { NormalCurve, Point } from './types';

const NORMAL_CURVE_HALF_WIDTH_SIGMAS = 4;
/** Odd, so that one sample is the peak. */
const NORMAL_CURVE_SAMPLE_COUNT = 97;

/** `values` descend, except that the last may be an "Other" of any size, which is not ranked. */
export function listCumulativePercents(values: number[]): number[] {
  const rankedValues = values.slice(0, -1);
  const rankedPercent = (100 * sum(rankedValues)) / sum(values);
  const percents = rankedValues.map(
    (_value, index) => calculateParetoShare(rankedValues, index + 1) * rankedPercent,
  );
  return [...percents, 100];
}

export function computeNormalDensity({ mean, standardDeviation }: NormalCurve, x: number): number {
  return normalDistribution(x, mean, standardDeviation);
}

export function sampleNormalCurve(curve: NormalCurve): Point[] {
  const halfWidth = NORMAL_CURVE_HALF_WIDTH_SIGMAS * curve.standardDeviation;
  const xValues = listEvenSamples(
    [curve.mean - halfWidth, curve.mean + halfWidth],
    NORMAL_CURVE_SAMPLE_COUNT,
  );
  return xValues.map((x) => ({ x, y: computeNormalDensity(curve, x) }));
}

/** Returns the least-squares line at the smallest and the largest x of `points`. */
export function computeTrendLine(points: Point[]): Point[] {
  const predictY = linearRegressionLine(linearRegression(points.map(({ x, y }) => [x, y])));
  return extent(points.map(({ x }) => x)).map((x) => ({ x, y: predictY(x) }));
}
