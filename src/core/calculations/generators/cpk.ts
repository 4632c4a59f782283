import type { RandomSource } from '../../random';
import { formatExact } from '../formatting';
import { calculateCapability } from '../formulas/capability';
import type { ProblemDraft } from '../problemDraft';
import { drawCapabilityStudy, formatCapabilityIndex } from './capabilityStudy';

export function draftCpkProblem(random: RandomSource): ProblemDraft {
  const study = drawCapabilityStudy(random);
  const { lowerLimit, upperLimit, mean, sigma } = study;
  const { cp, cpk, cpu, cpl } = calculateCapability(study);
  const upperDistance = upperLimit - mean;
  const lowerDistance = mean - lowerLimit;
  const nearerDistance = Math.min(upperDistance, lowerDistance);
  const midpoint = (lowerLimit + upperLimit) / 2;

  return {
    stem: `${study.description} What is Cpk?`,
    answer: {
      value: cpk,
      rationale:
        'This divides the distance to the nearer limit by three within-subgroup standard deviations.',
    },
    mistakes: [
      {
        value: Math.max(cpu, cpl),
        rationale: 'This uses the farther specification limit. The nearer limit sets Cpk.',
      },
      { value: cp, rationale: 'This is Cp, which ignores that the mean is off center.' },
      { value: cpk * 3, rationale: 'This divides by σ instead of 3σ, which gives a z-score.' },
      { value: cpk / 2, rationale: 'This divides a one-sided distance by 6σ instead of 3σ.' },
      {
        value: calculateCapability({ ...study, sigma: study.overallSigma }).cpk,
        rationale: 'This uses the overall standard deviation, which gives Ppk.',
      },
      {
        value: Math.abs(mean - midpoint) / (3 * sigma),
        rationale:
          'This measures from the mean to the specification midpoint instead of the nearer limit.',
      },
    ],
    formatValue: formatCapabilityIndex,
    explanation:
      'Cpk is the distance from the mean to the nearer specification limit, divided by three within-subgroup standard deviations. Below 1, the process spread crosses that limit; 1.33 is a common minimum.',
    solutionSteps: [
      {
        description: 'Find the distance to the upper limit.',
        equation: `${formatExact(upperLimit)} − ${formatExact(mean)} = ${formatExact(upperDistance)}`,
      },
      {
        description: 'Find the distance to the lower limit.',
        equation: `${formatExact(mean)} − ${formatExact(lowerLimit)} = ${formatExact(lowerDistance)}`,
      },
      {
        description: 'Divide the smaller distance by 3σ, using the within-subgroup σ.',
        equation: `Cpk = ${formatExact(nearerDistance)} / (3 × ${formatExact(sigma)}) = ${formatCapabilityIndex(cpk)}`,
      },
    ],
  };
}
