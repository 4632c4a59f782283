import { extent, median, sampleStandardDeviation } from 'simple-statistics';

import { sortBy } from '../../collections';
import type { RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement } from '../draws';
import { formatFixed } from '../formatting';
import { calculateRange } from '../formulas/range';
import type { ProblemDraft } from '../problemDraft';
import { describeSample, SAMPLE_SCENARIOS } from './sampleScenarios';

/** Odd sizes keep the median, and so each distractor derived from it, an integer. */
const SAMPLE_SIZES = [7, 9];

export function draftRangeProblem(random: RandomSource): ProblemDraft {
  const scenario = drawElement(random, SAMPLE_SCENARIOS);
  const sampleSize = drawElement(random, SAMPLE_SIZES);
  const values = drawDistinctIntegers(random, scenario.minimum, scenario.maximum, sampleSize);
  const [minimum, maximum] = extent(values);
  const range = calculateRange(values);
  const formatValue = (value: number): string => `${formatFixed(value, 0)} ${scenario.unit}`;

  return {
    stem: `${describeSample(scenario, values)} What is the range?`,
    answer: { value: range, rationale: 'This is the largest value minus the smallest.' },
    mistakes: [
      { value: maximum, rationale: 'This is the largest value; the smallest was not subtracted.' },
      { value: maximum + minimum, rationale: 'This adds the two extremes instead of subtracting.' },
      {
        value: range + 1,
        rationale: 'This counts both end values, which adds 1 to the distance between them.',
      },
      {
        value: maximum - median(values),
        rationale:
          'This measures from the median to the largest value, only the upper part of the spread.',
      },
      {
        value: median(values) - minimum,
        rationale:
          'This measures from the smallest value to the median, only the lower part of the spread.',
      },
      {
        value: sampleStandardDeviation(values),
        rationale: 'This is the rounded standard deviation, a different measure of spread.',
      },
    ],
    formatValue,
    explanation:
      'The range is the largest value minus the smallest. It ignores every value in between, so one extreme result changes it greatly.',
    solutionSteps: [
      {
        description: 'Sort the values to find the extremes.',
        equation: sortBy(values, (value) => value).join(', '),
      },
      {
        description: 'Subtract the smallest from the largest.',
        equation: `${maximum} − ${minimum} = ${formatValue(range)}`,
      },
    ],
  };
}
