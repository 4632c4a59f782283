import { mean, min, sum } from 'simple-statistics';

import { drawInteger, type RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement } from '../draws';
import { formatFixed, formatDecimalPercent } from '../formatting';
import { calculateRolledThroughputYield } from '../formulas/rolledThroughputYield';
import type { ProblemDraft } from '../problemDraft';

const PROCESS_NAMES = [
  'A mortgage approval process',
  'A circuit board assembly line',
  "A laboratory's specimen workflow",
  'A furniture finishing line',
  'An order fulfillment process',
];

export function draftRtyProblem(random: RandomSource): ProblemDraft {
  const processName = drawElement(random, PROCESS_NAMES);
  const stepCount = drawInteger(random, 3, 5);
  const percentages = drawDistinctIntegers(random, 85, 98, stepCount);
  const stepYields = percentages.map((percentage) => percentage / 100);
  const rolledYield = calculateRolledThroughputYield(stepYields);

  return {
    stem:
      `${processName} has ${stepCount} steps in sequence, with these first pass yields: ` +
      `${percentages.map((percentage) => `${percentage}%`).join(', ')}. What is the rolled throughput yield?`,
    answer: {
      value: rolledYield,
      rationale: `This multiplies the first pass yields of all ${stepCount} steps.`,
    },
    mistakes: [
      {
        value: mean(stepYields),
        rationale: 'This averages the yields, but a unit must pass every step, so they multiply.',
      },
      {
        value: min(stepYields),
        rationale: 'This is the weakest step alone; the other steps add losses of their own.',
      },
      {
        value: calculateRolledThroughputYield(stepYields.slice(0, -1)),
        rationale: 'This leaves the last step out of the product.',
      },
      {
        value: 1 - sum(stepYields.map((stepYield) => 1 - stepYield)),
        rationale: 'This adds the losses, which overcounts units that fail at more than one step.',
      },
      {
        value: min(stepYields) ** stepCount,
        rationale: 'This applies the lowest yield to every step.',
      },
      {
        value: 1 - rolledYield,
        rationale: 'This is the share of units that fail at least one step.',
      },
    ],
    formatValue: formatDecimalPercent,
    explanation:
      'Rolled throughput yield is the chance of passing every step the first time, so the step yields multiply. It is never higher than the lowest step yield.',
    solutionSteps: [
      {
        description: 'Write the yields as decimals and multiply them.',
        equation: `${stepYields.map((stepYield) => formatFixed(stepYield, 2)).join(' × ')} = ${formatDecimalPercent(rolledYield)}`,
      },
    ],
  };
}
