import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatDecimalPercent } from '../formatting';
import { calculateOnTimeClosureRate } from '../formulas/programRates';
import type { ProblemDraft } from '../problemDraft';
import { AUDIT_PROGRAM_NAMES } from './auditProgramNames';

export function draftOnTimeClosureRateProblem(random: RandomSource): ProblemDraft {
  const programName = drawElement(random, AUDIT_PROGRAM_NAMES);
  const onTimeCount = drawInteger(random, 28, 70);
  const lateCount = drawInteger(random, 9, 18);
  const overdueCount = drawInteger(random, 3, 8);
  const notYetDueCount = drawInteger(random, 9, 20);
  const dueCount = onTimeCount + lateCount + overdueCount;
  const rate = calculateOnTimeClosureRate(onTimeCount, dueCount);

  return {
    stem:
      `${programName} reviews its corrective actions at year end: ${onTimeCount} fell due and were closed on time, ` +
      `${lateCount} were closed late, ${overdueCount} are open and overdue, and ${notYetDueCount} are open but not yet due. ` +
      'What is the on-time closure rate for the actions that fell due?',
    answer: {
      value: rate,
      rationale: 'This divides on-time closures by every action that fell due, closed or not.',
    },
    mistakes: [
      {
        value: onTimeCount / (onTimeCount + lateCount),
        rationale: 'This divides by closed actions only, which hides the overdue ones.',
      },
      {
        value: (onTimeCount + lateCount) / dueCount,
        rationale: 'This counts late closures as well, which measures closure but not timeliness.',
      },
      {
        value: (onTimeCount + overdueCount) / dueCount,
        rationale:
          'This treats only late closures as misses, although overdue actions are late too.',
      },
      {
        value: onTimeCount / (dueCount + notYetDueCount),
        rationale: 'This counts actions that are not yet due as misses.',
      },
      {
        value: (onTimeCount - overdueCount) / dueCount,
        rationale:
          'This subtracts overdue actions from the on-time closures, penalizing them twice.',
      },
      { value: 1 - rate, rationale: 'This is the share of due actions that missed their dates.' },
    ],
    formatValue: formatDecimalPercent,
    explanation:
      'The on-time closure rate divides actions closed by their due dates by all actions that fell due. Overdue actions count against it; actions not yet due are left out.',
    solutionSteps: [
      {
        description: 'Count the actions that fell due.',
        equation: `${onTimeCount} + ${lateCount} + ${overdueCount} = ${dueCount}`,
      },
      {
        description: 'Divide the on-time closures by that count.',
        equation: `${onTimeCount} / ${dueCount} = ${formatDecimalPercent(rate)}`,
      },
    ],
  };
}
