import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatDecimalPercent } from '../formatting';
import { calculateAcceptanceProbability } from '../formulas/acceptanceProbability';
import type { ProblemDraft } from '../problemDraft';

const SCENARIOS = [
  { organization: 'A device maker', units: 'syringe barrels' },
  { organization: 'An aircraft repair station', units: 'fasteners' },
  { organization: 'A brewery', units: 'bottle caps' },
  { organization: 'An electronics assembler', units: 'connectors' },
  { organization: 'A drug packager', units: 'printed cartons' },
];

export function draftAcceptanceProbabilityProblem(random: RandomSource): ProblemDraft {
  const { organization, units } = drawElement(random, SCENARIOS);
  const sampleSize = drawElement(random, [13, 20, 29, 32, 50]);
  const fractionNonconforming = drawInteger(random, 3, 12) / 200;
  const fractionConforming = 1 - fractionNonconforming;
  const probability = calculateAcceptanceProbability(
    { sampleSize, acceptanceNumber: 0 },
    fractionNonconforming,
  );
  const atMostOneProbability = calculateAcceptanceProbability(
    { sampleSize, acceptanceNumber: 1 },
    fractionNonconforming,
  );

  return {
    stem:
      `${organization} draws ${sampleSize} ${units} at random from each very large lot and accepts the lot only ` +
      `if none is nonconforming. A lot is ${formatDecimalPercent(fractionNonconforming)} nonconforming. ` +
      'Using the binomial distribution, what is the probability that it is accepted?',
    answer: {
      value: probability,
      rationale: `This is the probability that all ${sampleSize} sampled units conform.`,
    },
    mistakes: [
      { value: 1 - probability, rationale: 'This is the probability that the lot is rejected.' },
      {
        value: fractionConforming,
        rationale: 'This is the probability that one unit conforms, not the whole sample.',
      },
      {
        value: atMostOneProbability,
        rationale: 'This also accepts a sample with one nonconforming unit, as a c = 1 plan would.',
      },
      {
        value: atMostOneProbability - probability,
        rationale: 'This is the probability of exactly one nonconforming unit, not of none.',
      },
      {
        value: 1 - sampleSize * fractionNonconforming,
        rationale:
          'This subtracts n × p from 1, adding probabilities where they should be multiplied.',
      },
      {
        value: fractionNonconforming,
        rationale: 'This is the fraction nonconforming in the lot, not the chance of accepting it.',
      },
    ],
    formatValue: formatDecimalPercent,
    explanation:
      'With an acceptance number of 0, every sampled unit must conform, so Pa is (1 − p) raised to the power n. A lot with nonconforming units can still pass.',
    solutionSteps: [
      {
        description: 'Find the probability that one unit conforms.',
        equation: `1 − ${fractionNonconforming} = ${formatExact(fractionConforming)}`,
      },
      {
        description: 'Raise it to the power of the sample size.',
        equation: `Pa = ${formatExact(fractionConforming)}^${sampleSize} = ${formatDecimalPercent(probability)}`,
      },
    ],
  };
}
