import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatFixed } from '../formatting';
import { calculateCChartLimits } from '../formulas/controlLimits';
import type { ProblemDraft } from '../problemDraft';
import { LIMIT_SIDES } from './limitSides';

const SCENARIOS = [
  { organization: 'A bus builder', defects: 'paint blemishes', units: 'bodies of one model' },
  { organization: 'A textile mill', defects: 'flaws', units: 'fabric rolls of equal length' },
  {
    organization: 'An aircraft plant',
    defects: 'rivet defects',
    units: 'identical wing assemblies',
  },
  { organization: 'A publisher', defects: 'typesetting errors', units: 'proofs of equal length' },
  { organization: 'A home builder', defects: 'finish defects', units: 'apartments of one design' },
];

function formatDefectCount(value: number): string {
  return formatFixed(value, 1);
}

export function draftCChartProblem(random: RandomSource): ProblemDraft {
  const { organization, defects, units } = drawElement(random, SCENARIOS);
  const side = drawElement(random, LIMIT_SIDES);
  const unitCount = drawElement(random, [20, 25, 30]);
  // Multiples of 0.2 give an integer defect count, and values above 9 a positive lower limit.
  const meanCount = drawInteger(random, 55, 140) / 5;
  const defectCountText = formatExact(meanCount * unitCount);
  const limits = calculateCChartLimits(meanCount);
  const marginText = formatDefectCount(3 * limits.sigma);
  const offsetCenter = (distance: number): number => meanCount + side.sign * distance;

  return {
    stem:
      `${organization} inspects ${unitCount} ${units} and counts ${defectCountText} ${defects} in total. ` +
      `What is the ${side.name} control limit of the c chart?`,
    answer: {
      value: limits[side.name],
      rationale: 'This lies three times the square root of c-bar from the center line.',
    },
    mistakes: [
      {
        value: limits[side.oppositeName],
        rationale: `This is the ${side.oppositeName} control limit, on the other side of the center line.`,
      },
      {
        value: offsetCenter(limits.sigma),
        rationale: 'This lies one standard deviation from c-bar; the factor of 3 was left out.',
      },
      {
        value: offsetCenter(2 * limits.sigma),
        rationale: 'This is a 2σ warning limit. Control limits use 3σ.',
      },
      {
        value: offsetCenter(6 * limits.sigma),
        rationale: 'This puts the whole 6σ width of the chart on one side of the center line.',
      },
      {
        value: offsetCenter(3 * Math.sqrt(unitCount)),
        rationale: `This takes the square root of the number of units, ${unitCount}, instead of c-bar.`,
      },
      {
        value: Math.max(0, offsetCenter(3 * meanCount)),
        rationale:
          'This results from using c-bar itself as the standard deviation, without the square root.',
      },
    ],
    formatValue: formatDefectCount,
    explanation:
      'For counts of defects in units of constant size, the standard deviation is the square root of the average count, c-bar. The limits lie three standard deviations from c-bar.',
    solutionSteps: [
      {
        description: 'Find the center line.',
        equation: `c-bar = ${defectCountText} / ${unitCount} = ${meanCount}`,
      },
      {
        description: 'Find the distance to the limit, 3σ.',
        equation: `3 × √(${meanCount}) = ${marginText}`,
      },
      {
        description: side.stepDescription,
        equation: `${side.abbreviation} = ${meanCount} ${side.operator} ${marginText} = ${formatDefectCount(limits[side.name])}`,
      },
    ],
  };
}
