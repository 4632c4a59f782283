import { createRange } from '../collections';
import { OPTION_COUNT, type Question } from './types';

export const STORED_OPTION_ORDER = createRange(OPTION_COUNT);
export const OPTION_LETTERS = 'ABCD';

export interface DisplayedOption {
  /** The index into `Question.options`. */
  index: number;
  letter: string;
  text: string;
  rationale: string;
  isCorrect: boolean;
}

export function listDisplayedOptions(
  question: Question,
  optionOrder = STORED_OPTION_ORDER,
): DisplayedOption[] {
  return optionOrder.map((index, position) => ({
    index,
    letter: OPTION_LETTERS.charAt(position),
    text: question.options[index] ?? '',
    rationale: question.optionRationales[index] ?? '',
    isCorrect: index === question.correctIndex,
  }));
}
