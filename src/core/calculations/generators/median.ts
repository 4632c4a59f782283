import { max, mean, median, medianSorted, min } from 'simple-statistics';

import { sortBy } from '../../collections';
import { drawInteger, type RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement } from '../draws';
import { formatFixed } from '../formatting';
import type { ProblemDraft } from '../problemDraft';
import { describeSample, SAMPLE_SCENARIOS } from './sampleScenarios';

export function draftMedianProblem(random: RandomSource): ProblemDraft {
  const scenario = drawElement(random, SAMPLE_SCENARIOS);
  const sampleSize = drawInteger(random, 6, 9);
  const values = drawDistinctIntegers(random, scenario.minimum, scenario.maximum, sampleSize);
  const sortedValues = sortBy(values, (value) => value);
  const sampleMedian = median(values);
  const valueBelow = max(values.filter((value) => value < sampleMedian));
  const valueAbove = min(values.filter((value) => value > sampleMedian));
  // medianSorted does not sort its input, so it reproduces the mistake of skipping that step.
  const unsortedMiddle = medianSorted(values);
  const formatValue = (value: number): string => `${formatFixed(value, 1)} ${scenario.unit}`;

  return {
    stem: `${describeSample(scenario, values)} What is the median?`,
    answer: {
      value: sampleMedian,
      rationale: 'This is the middle of the sorted data, with as many values below it as above it.',
    },
    mistakes: [
      {
        value: unsortedMiddle,
        rationale: 'This takes the middle of the list as recorded, without sorting it first.',
      },
      { value: mean(values), rationale: 'This is the mean, the sum divided by the count.' },
      {
        value: valueBelow,
        rationale:
          'This is the sorted value just below the middle; more values lie above it than below.',
      },
      {
        value: valueAbove,
        rationale:
          'This is the sorted value just above the middle; more values lie below it than above.',
      },
      {
        value: mean([min(values), max(values)]),
        rationale: 'This is the midrange, halfway between the smallest and largest values.',
      },
    ],
    formatValue,
    explanation:
      'The median is the middle value after sorting. With an even count, it is the mean of the two middle values.',
    solutionSteps: [
      { description: 'Sort the values.', equation: sortedValues.join(', ') },
      sampleSize % 2 === 0
        ? {
            description: 'The count is even, so average the two middle values.',
            equation: `(${valueBelow} + ${valueAbove}) / 2 = ${formatValue(sampleMedian)}`,
          }
        : {
            description: 'The count is odd, so take the middle value.',
            equation: `Median = ${formatValue(sampleMedian)}`,
          },
    ],
  };
}
