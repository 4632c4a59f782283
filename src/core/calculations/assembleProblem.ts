import { sample, shuffle } from 'simple-statistics';

import { OPTION_COUNT } from '../content/types';
import { drawInteger, type RandomSource } from '../random';
import type { OptionCandidate, ProblemDraft } from './problemDraft';
import type { CalculationProblem } from './types';

const DISTRACTOR_COUNT = OPTION_COUNT - 1;

/** Omits each mistake that is negative, or is displayed like the answer or an earlier mistake. */
function getUsableMistakes({ answer, mistakes, formatValue }: ProblemDraft): OptionCandidate[] {
  const answerText = formatValue(answer.value);
  const mistakeByText = new Map<string, OptionCandidate>();
  for (const mistake of mistakes) {
    const text = formatValue(mistake.value);
    if (mistake.value >= 0 && text !== answerText && !mistakeByText.has(text)) {
      mistakeByText.set(text, mistake);
    }
  }
  return [...mistakeByText.values()];
}

/** Draws the count of distractors below `answerValue` first, so that the answer's rank is no cue. */
function drawDistractors(
  random: RandomSource,
  mistakes: OptionCandidate[],
  answerValue: number,
): OptionCandidate[] {
  const lowerMistakes = mistakes.filter(({ value }) => value < answerValue);
  const higherMistakes = mistakes.filter(({ value }) => value > answerValue);
  const lowerCount = drawInteger(
    random,
    Math.max(0, DISTRACTOR_COUNT - higherMistakes.length),
    Math.min(DISTRACTOR_COUNT, lowerMistakes.length),
  );
  return [
    ...sample(lowerMistakes, lowerCount, random),
    ...sample(higherMistakes, DISTRACTOR_COUNT - lowerCount, random),
  ];
}

/** Returns undefined if `draft` has fewer than DISTRACTOR_COUNT usable mistakes. */
export function assembleProblem(
  random: RandomSource,
  draft: ProblemDraft,
): CalculationProblem | undefined {
  const mistakes = getUsableMistakes(draft);
  if (mistakes.length < DISTRACTOR_COUNT) return undefined;

  const distractors = drawDistractors(random, mistakes, draft.answer.value);
  const candidates = shuffle([draft.answer, ...distractors], random);
  return {
    stem: draft.stem,
    options: candidates.map(({ value }) => draft.formatValue(value)),
    correctIndex: candidates.indexOf(draft.answer),
    optionRationales: candidates.map(({ rationale }) => rationale),
    explanation: draft.explanation,
    solutionSteps: draft.solutionSteps,
  };
}
