import { binomialDistribution, sum } from 'simple-statistics';

export interface SamplingPlan {
  sampleSize: number;
  acceptanceNumber: number;
}

/** Uses the binomial distribution, which assumes a lot much larger than `sampleSize`. */
export function calculateAcceptanceProbability(
  { sampleSize, acceptanceNumber }: SamplingPlan,
  fractionNonconforming: number,
): number {
  const probabilities = binomialDistribution(sampleSize, fractionNonconforming);
  if (!probabilities) {
    throw new RangeError(
      `sampleSize must be a positive integer and fractionNonconforming 0..1, received ${sampleSize} and ${fractionNonconforming}`,
    );
  }
  return sum(probabilities.slice(0, acceptanceNumber + 1));
}
