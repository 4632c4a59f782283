import {
  calculateAcceptanceProbability,
  type SamplingPlan,
} from '../calculations/formulas/acceptanceProbability';
import { listEvenSamples, type Interval } from './scales';
import type { OcCurveFigure, Point } from './types';

const SAMPLE_COUNT = 81;
const MAX_TAIL_ACCEPTANCE_PERCENT = 2;
/** The candidate ends of the horizontal axis, in percent nonconforming. Each is a nice tick. */
const AXIS_END_PERCENTS = [0.5, 1, 2, 3, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 60, 80];

export function computeAcceptancePercent(plan: SamplingPlan, percentNonconforming: number): number {
  return 100 * calculateAcceptanceProbability(plan, percentNonconforming / 100);
}

/** Returns the percents nonconforming that include every marker and the descent of every curve. */
export function getOcCurveDomain({ plans, markers = [] }: OcCurveFigure): Interval {
  const endPercent = AXIS_END_PERCENTS.find(
    (percent) =>
      markers.every(({ value }) => value < percent) &&
      plans.every((plan) => computeAcceptancePercent(plan, percent) <= MAX_TAIL_ACCEPTANCE_PERCENT),
  );
  return [0, endPercent ?? 100];
}

/** In each point, x is the percent nonconforming and y the percent of lots accepted. */
export function sampleOcCurve(plan: SamplingPlan, domain: Interval): Point[] {
  return listEvenSamples(domain, SAMPLE_COUNT).map((x) => ({
    x,
    y: computeAcceptancePercent(plan, x),
  }));
}
