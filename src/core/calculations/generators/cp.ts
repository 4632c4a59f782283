import type { RandomSource } from '../../random';
import { formatExact } from '../formatting';
import { calculateCapability } from '../formulas/capability';
import type { ProblemDraft } from '../problemDraft';
import { drawCapabilityStudy, formatCapabilityIndex } from './capabilityStudy';

export function draftCpProblem(random: RandomSource): ProblemDraft {
  const study = drawCapabilityStudy(random);
  const { cp, cpk, cpu, cpl } = calculateCapability(study);
  const widthText = formatExact(study.upperLimit - study.lowerLimit);
  const spreadText = formatExact(6 * study.sigma);

  return {
    stem: `${study.description} What is Cp?`,
    answer: {
      value: cp,
      rationale: 'This divides the specification width by six within-subgroup standard deviations.',
    },
    mistakes: [
      { value: cpk, rationale: 'This is Cpk, which allows for the off-center mean. Cp does not.' },
      {
        value: calculateCapability({ ...study, sigma: study.overallSigma }).cp,
        rationale: 'This uses the overall standard deviation, which gives Pp.',
      },
      { value: cp / 2, rationale: 'This divides only half the specification width by 6σ.' },
      {
        value: cp * 2,
        rationale: 'This divides the full specification width by 3σ instead of 6σ.',
      },
      { value: cp * 3, rationale: 'This takes the process spread as ±1σ instead of ±3σ.' },
      {
        value: 1 / cp,
        rationale: 'This inverts the ratio, dividing 6σ by the specification width.',
      },
      {
        value: Math.max(cpu, cpl),
        rationale: 'This is the one-sided index for the farther limit. Cp does not use the mean.',
      },
    ],
    formatValue: formatCapabilityIndex,
    explanation:
      'Cp compares the specification width with six within-subgroup standard deviations. It ignores the mean, so it shows what the process could do if it were centered.',
    solutionSteps: [
      {
        description: 'Find the specification width.',
        equation: `${formatExact(study.upperLimit)} − ${formatExact(study.lowerLimit)} = ${widthText}`,
      },
      {
        description: 'Find the process spread from the within-subgroup σ.',
        equation: `6 × ${formatExact(study.sigma)} = ${spreadText}`,
      },
      {
        description: 'Divide the width by the spread.',
        equation: `Cp = ${widthText} / ${spreadText} = ${formatCapabilityIndex(cp)}`,
      },
    ],
  };
}
