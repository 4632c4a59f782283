import { min, shuffle, sum } from 'simple-statistics';

import { drawInteger, type RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement, getElement } from '../draws';
import { formatDecimalPercent } from '../formatting';
import { calculateParetoShare, getLargestCounts } from '../formulas/pareto';
import type { ProblemDraft } from '../problemDraft';

const SCENARIOS = [
  {
    activity: 'An audit program tallies its findings',
    categories: ['calibration', 'labeling', 'purchasing', 'records', 'storage', 'training'],
  },
  {
    activity: 'A hotel chain tallies guest complaints',
    categories: ['billing', 'check-in', 'cleanliness', 'food', 'noise'],
  },
  {
    activity: 'A molding plant tallies rejected parts',
    categories: ['burns', 'flash', 'short shots', 'sink marks', 'voids', 'warping'],
  },
  {
    activity: 'A laboratory tallies rejected specimens',
    categories: ['clotted', 'hemolyzed', 'leaking', 'mislabeled', 'underfilled'],
  },
  {
    activity: 'A courier tallies the causes of late deliveries',
    categories: ['breakdown', 'missorting', 'traffic', 'weather', 'wrong address'],
  },
];

export function draftParetoProblem(random: RandomSource): ProblemDraft {
  const { activity, categories } = drawElement(random, SCENARIOS);
  const counts = shuffle(
    [
      ...drawDistinctIntegers(random, 30, 95, 2),
      ...drawDistinctIntegers(random, 4, 28, categories.length - 2),
    ],
    random,
  );
  const barCount = drawInteger(random, 2, 3);
  const largestCounts = getLargestCounts(counts, barCount);
  const total = sum(counts);
  const share = calculateParetoShare(counts, barCount);
  const tally = categories
    .map((category, index) => `${category} ${getElement(counts, index)}`)
    .join(', ');

  return {
    stem: `${activity}: ${tally}. On a Pareto chart, what cumulative percentage do the first ${barCount} bars reach?`,
    answer: {
      value: share,
      rationale: `This is the share of the ${barCount} largest categories in the total.`,
    },
    mistakes: [
      {
        value: sum(counts.slice(0, barCount)) / total,
        rationale: `This takes the first ${barCount} categories as listed, without ranking them by size.`,
      },
      {
        value: min(largestCounts) / total,
        rationale: `This is the share of bar ${barCount} alone, not the cumulative share.`,
      },
      {
        value: calculateParetoShare(counts, barCount - 1),
        rationale: 'This stops one bar too early.',
      },
      {
        value: calculateParetoShare(counts, barCount + 1),
        rationale: 'This includes one bar too many.',
      },
      {
        value: sum(largestCounts) / (total - min(counts)),
        rationale: 'This leaves the smallest category out of the total.',
      },
      {
        value: 0.8,
        rationale:
          'This assumes the 80/20 rule, which is a rule of thumb and not a result from these data.',
      },
    ],
    formatValue: formatDecimalPercent,
    explanation:
      'A Pareto chart ranks categories from largest to smallest. The cumulative percentage at a bar is the sum of that bar and all before it, divided by the total.',
    solutionSteps: [
      {
        description: 'Rank the counts and add them all.',
        equation: `${getLargestCounts(counts, counts.length).join(' + ')} = ${total}`,
      },
      {
        description: `Divide the sum of the ${barCount} largest by the total.`,
        equation: `(${largestCounts.join(' + ')}) / ${total} = ${formatDecimalPercent(share)}`,
      },
    ],
  };
}
