import { max, mean, median, mode, shuffle } from 'simple-statistics';

import { sortBy } from '../../collections';
import type { RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement, getElement } from '../draws';
import { formatFixed } from '../formatting';
import { calculateRange } from '../formulas/range';
import type { ProblemDraft } from '../problemDraft';
import { describeSample, SAMPLE_SCENARIOS } from './sampleScenarios';

export function draftModeProblem(random: RandomSource): ProblemDraft {
  const scenario = drawElement(random, SAMPLE_SCENARIOS);
  const distinctValues = drawDistinctIntegers(random, scenario.minimum, scenario.maximum, 8);
  const tripledValue = getElement(distinctValues, 0);
  const doubledValue = getElement(distinctValues, 1);
  const values = shuffle([...distinctValues, tripledValue, tripledValue, doubledValue], random);
  const sampleMode = mode(values);
  const frequency = values.filter((value) => value === sampleMode).length;
  const formatValue = (value: number): string => `${formatFixed(value, 0)} ${scenario.unit}`;

  return {
    stem: `${describeSample(scenario, values)} What is the mode?`,
    answer: {
      value: sampleMode,
      rationale: `This value occurs ${frequency} times, more often than any other.`,
    },
    mistakes: [
      {
        value: doubledValue,
        rationale: 'This value repeats, but it occurs only twice and another occurs more often.',
      },
      { value: median(values), rationale: 'This is the median, the middle of the sorted values.' },
      { value: mean(values), rationale: 'This is the mean, rounded to a whole number.' },
      { value: max(values), rationale: 'This is the largest value, not the most frequent one.' },
      { value: frequency, rationale: 'This is how often the mode occurs, not the value itself.' },
      { value: calculateRange(values), rationale: 'This is the range, a measure of spread.' },
    ],
    formatValue,
    explanation:
      'The mode is the value that occurs most often. It need not be near the mean or the median.',
    solutionSteps: [
      {
        description: 'Sort the values so that repeats sit together.',
        equation: sortBy(values, (value) => value).join(', '),
      },
      {
        description: `Take the most frequent value, which occurs ${frequency} times.`,
        equation: `Mode = ${formatValue(sampleMode)}`,
      },
    ],
  };
}
