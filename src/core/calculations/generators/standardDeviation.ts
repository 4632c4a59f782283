import {
  mean,
  sampleStandardDeviation,
  sampleVariance,
  standardDeviation,
  sum,
  variance,
} from 'simple-statistics';

import { drawInteger, type RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement } from '../draws';
import { formatFixed } from '../formatting';
import type { ProblemDraft } from '../problemDraft';
import { describeSample, SAMPLE_SCENARIOS, type SampleScenario } from './sampleScenarios';

const VALUE_SPAN = 10;

/** Draws close values with an integer mean, so that the deviations can be squared by hand. */
function drawValues(random: RandomSource, scenario: SampleScenario): number[] {
  const sampleSize = drawInteger(random, 5, 6);
  const minimum = drawInteger(random, scenario.minimum, scenario.maximum - VALUE_SPAN);
  const values = drawDistinctIntegers(random, minimum, minimum + VALUE_SPAN, sampleSize);
  const remainder = sum(values) % sampleSize;
  return values.map((value, index) => (index === 0 ? value - remainder : value));
}

export function draftStandardDeviationProblem(random: RandomSource): ProblemDraft {
  const scenario = drawElement(random, SAMPLE_SCENARIOS);
  const values = drawValues(random, scenario);
  const sampleSize = values.length;
  const sampleMean = mean(values);
  const deviations = values.map((value) => value - sampleMean);
  const squaredDeviations = deviations.map((deviation) => deviation ** 2);
  const sumOfSquares = sum(squaredDeviations);
  const sampleDeviation = sampleStandardDeviation(values);
  const formatValue = (value: number): string => `${formatFixed(value, 2)} ${scenario.unit}`;

  return {
    stem: `${describeSample(scenario, values)} What is the sample standard deviation?`,
    answer: {
      value: sampleDeviation,
      rationale: 'This divides the sum of squared deviations by n − 1 and takes the square root.',
    },
    mistakes: [
      {
        value: standardDeviation(values),
        rationale: 'This divides by n, as for a whole population. A sample needs n − 1.',
      },
      {
        value: sampleVariance(values),
        rationale: 'This is the sample variance; the square root was not taken.',
      },
      {
        value: variance(values),
        rationale: 'This is the population variance: it divides by n and omits the square root.',
      },
      {
        value: Math.sqrt(sumOfSquares),
        rationale: 'This takes the root of the sum of squares without dividing by n − 1.',
      },
      {
        value: mean(deviations.map(Math.abs)),
        rationale: 'This averages the absolute deviations instead of squaring them.',
      },
      {
        value: sampleDeviation / Math.sqrt(sampleSize),
        rationale:
          'This is the standard error of the mean, s / √n, not the spread of single values.',
      },
    ],
    formatValue,
    explanation:
      'The sample standard deviation is the square root of the sample variance. The divisor is n − 1 because the mean was estimated from the same data.',
    solutionSteps: [
      { description: 'Find the mean.', equation: `${sum(values)} / ${sampleSize} = ${sampleMean}` },
      {
        description: "Square each value's distance from the mean, and add.",
        equation: `${squaredDeviations.join(' + ')} = ${sumOfSquares}`,
      },
      {
        description: 'Divide by n − 1 and take the square root.',
        equation: `s = √(${sumOfSquares} / ${sampleSize - 1}) = ${formatValue(sampleDeviation)}`,
      },
    ],
  };
}
