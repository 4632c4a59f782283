import type { RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatFixed } from '../formatting';
import {
  calculateCChartLimits,
  calculateRChartLimits,
  CHART_CONSTANTS,
} from '../formulas/controlLimits';
import type { ProblemDraft } from '../problemDraft';
import { describeChartConstants, drawSubgroupStudy } from './subgroupStudy';

export function draftRChartProblem(random: RandomSource): ProblemDraft {
  const { activity, unit, subgroupSize, meanRange } = drawSubgroupStudy(random);
  const subgroupCount = drawElement(random, [20, 25, 30]);
  const rangeTotalText = formatExact(meanRange * subgroupCount);
  const { A2, D4, d2 } = CHART_CONSTANTS[subgroupSize];
  const upperLimit = calculateRChartLimits(meanRange, subgroupSize).upper;
  const formatValue = (value: number): string => `${formatFixed(value, 2)} ${unit}`;

  return {
    stem:
      `${activity} in subgroups of ${subgroupSize}. The ranges of ${subgroupCount} subgroups add up to ` +
      `${rangeTotalText} ${unit}. ${describeChartConstants(subgroupSize)} ` +
      'What is the upper control limit of the R chart?',
    answer: { value: upperLimit, rationale: 'This multiplies the average range by D4.' },
    mistakes: [
      {
        value: A2 * meanRange,
        rationale: 'This uses A2, which belongs to the X-bar chart, in place of D4.',
      },
      { value: meanRange, rationale: 'This is R-bar, the center line of the chart.' },
      {
        value: meanRange / d2,
        rationale: 'This is R-bar / d2, the estimate of the process standard deviation.',
      },
      {
        value: d2 * meanRange,
        rationale: 'This multiplies by d2, the constant for estimating σ, in place of D4.',
      },
      {
        value: meanRange + upperLimit,
        rationale:
          'This adds D4 × R-bar to the center line, but that product is already the limit.',
      },
      {
        value: 3 * meanRange,
        rationale: 'This triples R-bar, as if it were a standard deviation.',
      },
      {
        value: calculateCChartLimits(meanRange).upper,
        rationale: 'This applies the c chart formula, which is for counts of defects, to a range.',
      },
    ],
    formatValue,
    explanation:
      'R chart limits are multiples of the average range: D4 × R-bar above and D3 × R-bar below. Nothing is added to the center line.',
    solutionSteps: [
      {
        description: 'Find the average range.',
        equation: `R-bar = ${rangeTotalText} / ${subgroupCount} = ${meanRange}`,
      },
      {
        description: 'Multiply by D4.',
        equation: `UCL = ${D4} × ${meanRange} = ${formatValue(upperLimit)}`,
      },
    ],
  };
}
