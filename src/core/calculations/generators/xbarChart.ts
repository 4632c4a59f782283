import type { RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatFixed } from '../formatting';
import { calculateXbarChartLimits, CHART_CONSTANTS } from '../formulas/controlLimits';
import type { ProblemDraft } from '../problemDraft';
import { LIMIT_SIDES } from './limitSides';
import { describeChartConstants, drawSubgroupStudy } from './subgroupStudy';

export function draftXbarChartProblem(random: RandomSource): ProblemDraft {
  const { activity, unit, subgroupSize, grandMean, meanRange } = drawSubgroupStudy(random);
  const side = drawElement(random, LIMIT_SIDES);
  const { A2, D4, d2 } = CHART_CONSTANTS[subgroupSize];
  const limits = calculateXbarChartLimits(grandMean, meanRange, subgroupSize);
  const margin = limits.upper - grandMean;
  const offsetCenter = (distance: number): number => grandMean + side.sign * distance;
  const formatValue = (value: number): string => `${formatFixed(value, 2)} ${unit}`;

  return {
    stem:
      `${activity} in subgroups of ${subgroupSize}. The grand mean is ${formatExact(grandMean)} ${unit} ` +
      `and R-bar is ${meanRange} ${unit}. ${describeChartConstants(subgroupSize)} ` +
      `What is the ${side.name} control limit of the X-bar chart?`,
    answer: {
      value: limits[side.name],
      rationale: `This sets the ${side.name} limit at a distance of A2 × R-bar from the grand mean.`,
    },
    mistakes: [
      {
        value: limits[side.oppositeName],
        rationale: `This is the ${side.oppositeName} control limit, on the other side of the center line.`,
      },
      {
        value: offsetCenter(D4 * meanRange),
        rationale: 'This uses D4, which belongs to the R chart, in place of A2.',
      },
      {
        value: offsetCenter(3 * margin),
        rationale: 'This multiplies A2 × R-bar by 3, but A2 already includes that factor.',
      },
      {
        value: offsetCenter((3 * meanRange) / d2),
        rationale:
          'This uses 3 × R-bar / d2, the spread of single values. Subgroup means vary less.',
      },
      { value: offsetCenter(A2), rationale: 'This applies A2 without multiplying it by R-bar.' },
      {
        value: offsetCenter(margin / Math.sqrt(subgroupSize)),
        rationale: 'This divides A2 × R-bar by √n, but A2 already allows for the subgroup size.',
      },
    ],
    formatValue,
    explanation:
      'X-bar chart limits lie A2 × R-bar on either side of the grand mean. A2 converts the average range into three standard errors of a subgroup mean.',
    solutionSteps: [
      {
        description: 'Find the distance to the limit, A2 × R-bar.',
        equation: `${A2} × ${meanRange} = ${formatExact(margin)}`,
      },
      {
        description: side.stepDescription,
        equation: `${side.abbreviation} = ${formatExact(grandMean)} ${side.operator} ${formatExact(margin)} = ${formatValue(limits[side.name])}`,
      },
    ],
  };
}
