import type { RandomSource } from '../../random';
import { formatFixed } from '../formatting';
import { calculateDpu } from '../formulas/defectRates';
import type { ProblemDraft } from '../problemDraft';
import { drawDefectStudy } from './defectStudy';

export function draftDpuProblem(random: RandomSource): ProblemDraft {
  const { unitCount, opportunitiesPerUnit, defectCount, defectiveUnitCount, description } =
    drawDefectStudy(random);
  const dpu = calculateDpu(defectCount, unitCount);
  const formatValue = (value: number): string => formatFixed(value, 3);

  return {
    stem: `${description} What is the number of defects per unit (DPU)?`,
    answer: { value: dpu, rationale: 'This divides all the defects by all the units inspected.' },
    mistakes: [
      {
        value: defectiveUnitCount / unitCount,
        rationale:
          'This is the proportion defective, which counts a unit once however many defects it has.',
      },
      {
        value: dpu / opportunitiesPerUnit,
        rationale: 'This divides by opportunities as well, which gives defects per opportunity.',
      },
      {
        value: defectiveUnitCount / (unitCount * opportunitiesPerUnit),
        rationale: 'This divides defective units by opportunities; DPU uses neither.',
      },
      {
        value: defectCount / defectiveUnitCount,
        rationale: 'This divides by the defective units only, leaving out the good ones.',
      },
      {
        value: defectCount / (unitCount - defectiveUnitCount),
        rationale: 'This divides by the good units only, leaving out the defective ones.',
      },
      {
        value: dpu * opportunitiesPerUnit,
        rationale: 'This multiplies by the opportunities per unit, which play no part in DPU.',
      },
    ],
    formatValue,
    explanation:
      'DPU is total defects divided by total units inspected. One unit can carry several defects, so DPU differs from the proportion defective.',
    solutionSteps: [
      {
        description: 'Divide all the defects by all the units inspected.',
        equation: `DPU = ${defectCount} / ${unitCount} = ${formatValue(dpu)}`,
      },
    ],
  };
}
