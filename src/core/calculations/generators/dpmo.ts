import type { RandomSource } from '../../random';
import { formatExact, formatFixed } from '../formatting';
import { calculateDpmo } from '../formulas/defectRates';
import type { ProblemDraft } from '../problemDraft';
import { drawDefectStudy } from './defectStudy';

export function draftDpmoProblem(random: RandomSource): ProblemDraft {
  const { unitCount, opportunitiesPerUnit, defectCount, defectiveUnitCount, description } =
    drawDefectStudy(random);
  const dpmo = calculateDpmo(defectCount, unitCount, opportunitiesPerUnit);
  const opportunityCountText = formatExact(unitCount * opportunitiesPerUnit);
  const formatValue = (value: number): string => formatFixed(value, 0);

  return {
    stem: `${description} What is the DPMO?`,
    answer: {
      value: dpmo,
      rationale: 'This divides all the defects by all the opportunities and scales to a million.',
    },
    mistakes: [
      {
        value: calculateDpmo(defectiveUnitCount, unitCount, opportunitiesPerUnit),
        rationale: `This counts the ${defectiveUnitCount} defective units instead of the ${defectCount} defects.`,
      },
      {
        value: calculateDpmo(defectCount, unitCount, 1),
        rationale: 'This leaves out the opportunities, which gives defects per million units.',
      },
      {
        value: calculateDpmo(defectiveUnitCount, unitCount, 1),
        rationale: 'This is defective units per million (ppm), which ignores opportunities.',
      },
      {
        value: calculateDpmo(defectCount, defectiveUnitCount, opportunitiesPerUnit),
        rationale:
          'This counts opportunities on the defective units only, not on all units inspected.',
      },
      { value: dpmo / 10, rationale: 'This scales to 100,000 opportunities instead of a million.' },
      {
        value: dpmo / opportunitiesPerUnit,
        rationale: 'This divides by the opportunities per unit twice.',
      },
    ],
    formatValue,
    explanation:
      'DPMO is defects divided by total opportunities, times one million. Counting opportunities lets simple and complex outputs be compared.',
    solutionSteps: [
      {
        description: 'Find the total opportunities.',
        equation: `${unitCount} × ${opportunitiesPerUnit} = ${opportunityCountText}`,
      },
      {
        description: 'Divide the defects by that total and scale to a million.',
        equation: `${defectCount} / ${opportunityCountText} × 1,000,000 = ${formatValue(dpmo)}`,
      },
    ],
  };
}
