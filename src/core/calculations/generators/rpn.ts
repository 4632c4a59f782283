import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact } from '../formatting';
import { calculateRpn, type FmeaRatings } from '../formulas/riskPriorityNumber';
import type { ProblemDraft } from '../problemDraft';
import { RPN_SCENARIOS, type ImprovableRating } from './rpnScenarios';

interface Improvement {
  improvedRating: ImprovableRating;
  unchangedRating: ImprovableRating;
  effect: string;
}

const IMPROVEMENTS: Improvement[] = [
  {
    improvedRating: 'occurrence',
    unchangedRating: 'detection',
    effect: 'makes the failure less likely to happen',
  },
  {
    improvedRating: 'detection',
    unchangedRating: 'occurrence',
    effect: 'catches the failure after it happens',
  },
];

export function draftRpnProblem(random: RandomSource): ProblemDraft {
  const { failureMode, severity, actions } = drawElement(random, RPN_SCENARIOS);
  const { improvedRating, unchangedRating, effect } = drawElement(random, IMPROVEMENTS);
  const initial: FmeaRatings = {
    severity,
    occurrence: drawInteger(random, 5, 8),
    detection: drawInteger(random, 5, 9),
  };
  const newScore = drawInteger(random, 2, 4);
  const revised: FmeaRatings = { ...initial, [improvedRating]: newScore };
  const revisedRpn = calculateRpn(revised);

  return {
    stem:
      `An FMEA team rates ${failureMode} at severity ${severity}, occurrence ${initial.occurrence} and ` +
      `detection ${initial.detection}. It then ${actions[improvedRating]}. The one rating that this ` +
      `affects falls to ${newScore}. What is the revised RPN?`,
    answer: {
      value: revisedRpn,
      rationale: `The action ${effect}, so only the ${improvedRating} rating changes.`,
    },
    mistakes: [
      {
        value: calculateRpn({ ...initial, [unchangedRating]: newScore }),
        rationale: `This lowers the ${unchangedRating} rating, but the action ${effect}.`,
      },
      {
        value: calculateRpn({ ...initial, severity: newScore }),
        rationale:
          'This lowers severity, but the effect is just as serious when the failure does occur.',
      },
      { value: calculateRpn(initial), rationale: 'This is the RPN before the action.' },
      {
        value: calculateRpn(initial) - revisedRpn,
        rationale: 'This is the reduction in the RPN, not its revised value.',
      },
      {
        value: severity + revised.occurrence + revised.detection,
        rationale: 'This adds the three ratings instead of multiplying them.',
      },
      {
        value: severity * revised.occurrence,
        rationale: 'This multiplies severity by occurrence and leaves out detection.',
      },
      {
        value: calculateRpn({ severity, occurrence: newScore, detection: newScore }),
        rationale: 'This lowers both occurrence and detection, but the action affects only one.',
      },
      {
        value: calculateRpn({ ...initial, [improvedRating]: initial[improvedRating] - newScore }),
        rationale: `This lowers the ${improvedRating} rating by ${newScore} instead of to ${newScore}.`,
      },
    ],
    formatValue: formatExact,
    explanation:
      'RPN is severity × occurrence × detection. Prevention lowers the occurrence rating, better inspection lowers the detection rating, and severity changes only if the effect itself changes.',
    solutionSteps: [
      {
        description: `The action ${effect}, so revise ${improvedRating}.`,
        equation: `${initial[improvedRating]} → ${newScore}`,
      },
      {
        description: 'Multiply severity, occurrence and detection.',
        equation: `RPN = ${severity} × ${revised.occurrence} × ${revised.detection} = ${revisedRpn}`,
      },
    ],
  };
}
