import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatDecimalPercent } from '../formatting';
import { calculateRepeatFindingRate } from '../formulas/programRates';
import type { ProblemDraft } from '../problemDraft';
import { AUDIT_PROGRAM_NAMES } from './auditProgramNames';

export function draftRepeatFindingRateProblem(random: RandomSource): ProblemDraft {
  const programName = drawElement(random, AUDIT_PROGRAM_NAMES);
  const auditCount = drawInteger(random, 22, 36);
  const newCount = drawInteger(random, 40, 85);
  const majorRepeatCount = drawInteger(random, 2, 4);
  const minorRepeatCount = drawInteger(random, 5, 14);
  const repeatCount = majorRepeatCount + minorRepeatCount;
  const findingCount = newCount + repeatCount;
  const previousFindingCount =
    findingCount + drawElement(random, [-1, 1]) * drawInteger(random, 6, 20);
  const rate = calculateRepeatFindingRate(repeatCount, findingCount);

  return {
    stem:
      `${programName} raised ${previousFindingCount} findings last year. This year's ${auditCount} audits raised ` +
      `${newCount} first-time findings, plus ${majorRepeatCount} major and ${minorRepeatCount} minor findings that ` +
      "repeat closed ones. What percentage of this year's findings are repeats?",
    answer: {
      value: rate,
      rationale: "This divides all the repeat findings by all of this year's findings.",
    },
    mistakes: [
      {
        value: repeatCount / newCount,
        rationale:
          'This divides by first-time findings only, leaving the repeats out of the total.',
      },
      {
        value: repeatCount / previousFindingCount,
        rationale: "This divides by last year's findings instead of this year's.",
      },
      {
        value: repeatCount / (findingCount + previousFindingCount),
        rationale: 'This divides by the findings of both years together.',
      },
      {
        value: majorRepeatCount / findingCount,
        rationale:
          'This counts only the major repeats, but a minor finding that recurs is a repeat too.',
      },
      {
        value: repeatCount / auditCount,
        rationale: 'This divides by the number of audits instead of the number of findings.',
      },
      { value: 1 - rate, rationale: 'This is the share of findings raised for the first time.' },
    ],
    formatValue: formatDecimalPercent,
    explanation:
      "The repeat finding rate is the share of a period's findings that repeat earlier ones, whatever their grade. A high rate suggests that corrective actions are not removing causes.",
    solutionSteps: [
      {
        description: 'Count the repeat findings.',
        equation: `${majorRepeatCount} + ${minorRepeatCount} = ${repeatCount}`,
      },
      {
        description: "Count all of this year's findings.",
        equation: `${newCount} + ${repeatCount} = ${findingCount}`,
      },
      {
        description: 'Divide the repeats by the total.',
        equation: `${repeatCount} / ${findingCount} = ${formatDecimalPercent(rate)}`,
      },
    ],
  };
}
