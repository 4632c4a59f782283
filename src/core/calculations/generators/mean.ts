import { max, mean, median, min, shuffle, sum } from 'simple-statistics';

import { drawInteger, type RandomSource } from '../../random';
import { drawDistinctIntegers, drawElement } from '../draws';
import { formatFixed } from '../formatting';
import type { ProblemDraft } from '../problemDraft';
import { describeSample, SAMPLE_SCENARIOS } from './sampleScenarios';

export function draftMeanProblem(random: RandomSource): ProblemDraft {
  const scenario = drawElement(random, SAMPLE_SCENARIOS);
  const distinctCount = drawInteger(random, 5, 7);
  const distinctValues = drawDistinctIntegers(
    random,
    scenario.minimum,
    scenario.maximum,
    distinctCount,
  );
  const repeatedValue = drawElement(random, distinctValues);
  const values = shuffle([...distinctValues, repeatedValue], random);
  const sampleSize = values.length;
  const total = sum(values);
  const sampleMean = mean(values);
  const formatValue = (value: number): string => `${formatFixed(value, 1)} ${scenario.unit}`;

  return {
    stem: `${describeSample(scenario, values)} What is the mean?`,
    answer: {
      value: sampleMean,
      rationale: `This divides the sum of all ${sampleSize} values by ${sampleSize}.`,
    },
    mistakes: [
      { value: median(values), rationale: 'This is the median, the middle of the sorted values.' },
      { value: repeatedValue, rationale: 'This is the mode, the most frequent value.' },
      {
        value: mean([min(values), max(values)]),
        rationale: 'This averages only the smallest and largest values, which gives the midrange.',
      },
      {
        value: total / (sampleSize - 1),
        rationale: 'This divides by n − 1, which belongs to the sample variance, not the mean.',
      },
      {
        value: mean(distinctValues),
        rationale: `This counts ${repeatedValue} only once, although it was observed twice.`,
      },
      {
        value: (total - max(values)) / (sampleSize - 1),
        rationale: `This discards the largest value, ${max(values)}, with no evidence that it is an error.`,
      },
    ],
    formatValue,
    explanation:
      'The mean is the sum of the values divided by their count. Every observation is included, even a repeated or extreme one.',
    solutionSteps: [
      { description: 'Add the values.', equation: `${values.join(' + ')} = ${total}` },
      {
        description: 'Divide by the number of values.',
        equation: `${total} / ${sampleSize} = ${formatValue(sampleMean)}`,
      },
    ],
  };
}
