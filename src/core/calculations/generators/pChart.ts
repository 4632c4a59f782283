import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatFixed } from '../formatting';
import { calculatePChartLimits } from '../formulas/controlLimits';
import type { ProblemDraft } from '../problemDraft';
import { LIMIT_SIDES } from './limitSides';

const SCENARIOS = [
  { organization: 'An insurer', units: 'claims' },
  { organization: 'A hospital', units: 'discharge summaries' },
  { organization: 'An electronics plant', units: 'circuit boards' },
  { organization: 'A freight forwarder', units: 'customs entries' },
  { organization: 'A foundry', units: 'castings' },
];

function formatProportion(value: number): string {
  return formatFixed(value, 3);
}

export function draftPChartProblem(random: RandomSource): ProblemDraft {
  const { organization, units } = drawElement(random, SCENARIOS);
  const side = drawElement(random, LIMIT_SIDES);
  const sampleCount = drawElement(random, [20, 25, 30]);
  // sampleSize × meanProportion is at least 10, which keeps the lower limit above 0.
  const sampleSize = drawElement(random, [200, 300, 400, 500]);
  const meanProportion = drawInteger(random, 5, 12) / 100;
  const inspectedCount = sampleCount * sampleSize;
  const nonconformingText = formatExact(meanProportion * inspectedCount);
  const limits = calculatePChartLimits(meanProportion, sampleSize);
  const marginText = formatProportion(3 * limits.sigma);
  const offsetCenter = (distance: number): number => meanProportion + side.sign * distance;

  return {
    stem:
      `${organization} checks ${sampleCount} samples of ${sampleSize} ${units} each and finds ` +
      `${nonconformingText} nonconforming in total. What is the ${side.name} control limit of the p chart?`,
    answer: {
      value: limits[side.name],
      rationale: `This lies three standard deviations from p-bar, with n = ${sampleSize}.`,
    },
    mistakes: [
      {
        value: limits[side.oppositeName],
        rationale: `This is the ${side.oppositeName} control limit, on the other side of the center line.`,
      },
      {
        value: calculatePChartLimits(meanProportion, sampleCount)[side.name],
        rationale: `This uses the number of samples, ${sampleCount}, as n instead of the sample size.`,
      },
      {
        value: calculatePChartLimits(meanProportion, inspectedCount)[side.name],
        rationale: 'This uses the total inspected as n instead of the size of one sample.',
      },
      {
        value: offsetCenter(limits.sigma),
        rationale: 'This lies one standard deviation from p-bar; the factor of 3 was left out.',
      },
      {
        value: offsetCenter(2 * limits.sigma),
        rationale: 'This is a 2σ warning limit. Control limits use 3σ.',
      },
      {
        value: offsetCenter(6 * limits.sigma),
        rationale: 'This puts the whole 6σ width of the chart on one side of the center line.',
      },
    ],
    formatValue: formatProportion,
    explanation:
      'The limits of a p chart lie three standard deviations from the average proportion, p-bar. The standard deviation uses the size of one sample, not the number of samples or the total inspected.',
    solutionSteps: [
      {
        description: 'Find the center line.',
        equation: `p-bar = ${nonconformingText} / (${sampleCount} × ${sampleSize}) = ${meanProportion}`,
      },
      {
        description: 'Find the distance to the limit, 3σ.',
        equation: `3 × √(${meanProportion} × ${formatExact(1 - meanProportion)} / ${sampleSize}) = ${marginText}`,
      },
      {
        description: side.stepDescription,
        equation: `${side.abbreviation} = ${meanProportion} ${side.operator} ${marginText} = ${formatProportion(limits[side.name])}`,
      },
    ],
  };
}
