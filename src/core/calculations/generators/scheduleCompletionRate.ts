import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatDecimalPercent } from '../formatting';
import { calculateScheduleCompletionRate } from '../formulas/programRates';
import type { ProblemDraft } from '../problemDraft';
import { AUDIT_PROGRAM_NAMES } from './auditProgramNames';

export function draftScheduleCompletionRateProblem(random: RandomSource): ProblemDraft {
  const programName = drawElement(random, AUDIT_PROGRAM_NAMES);
  const plannedCount = drawInteger(random, 36, 72);
  const completedCount = plannedCount - drawInteger(random, 7, 14);
  const postponedCount = drawInteger(random, 2, 5);
  const unplannedCount = drawInteger(random, 2, 6);
  const performedCount = completedCount + unplannedCount;
  const rate = calculateScheduleCompletionRate(completedCount, plannedCount);

  return {
    stem:
      `${programName} planned ${plannedCount} audits for the year and later postponed ${postponedCount} of them ` +
      `to the next. It performed ${performedCount} audits, including ${unplannedCount} unplanned for-cause audits. ` +
      'What is the completion rate of the original schedule?',
    answer: {
      value: rate,
      rationale: 'This divides the planned audits that were completed by all the audits planned.',
    },
    mistakes: [
      {
        value: performedCount / plannedCount,
        rationale: 'This credits the unplanned audits against the schedule, hiding missed audits.',
      },
      {
        value: completedCount / (plannedCount - postponedCount),
        rationale:
          'This removes the postponed audits, although they were on the original schedule.',
      },
      {
        value: performedCount / (plannedCount + unplannedCount),
        rationale: 'This treats the for-cause audits as if they had been planned and completed.',
      },
      {
        value: completedCount / (plannedCount + unplannedCount),
        rationale: 'This adds the unplanned audits to the number planned.',
      },
      {
        value: (completedCount - postponedCount) / plannedCount,
        rationale:
          'This subtracts the postponed audits from those performed, which never included them.',
      },
      { value: 1 - rate, rationale: 'This is the share of planned audits that were not done.' },
    ],
    formatValue: formatDecimalPercent,
    explanation:
      'Schedule completion compares the planned audits that were done with all those planned. Unplanned audits are reported separately, because they do not cover the areas that were missed.',
    solutionSteps: [
      {
        description: 'Count the planned audits that were completed.',
        equation: `${performedCount} − ${unplannedCount} = ${completedCount}`,
      },
      {
        description: 'Divide by all the audits planned.',
        equation: `${completedCount} / ${plannedCount} = ${formatDecimalPercent(rate)}`,
      },
    ],
  };
}
