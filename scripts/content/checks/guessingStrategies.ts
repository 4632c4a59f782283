import { mean, sum } from 'simple-statistics';

import type { Question } from '../../../src/core/content/types';
import { getJaccardSimilarity, hasAbsolute, toWordSet } from './words';

/** Rates `option` without subject knowledge. The strategy picks the option with the highest rating. */
type GuessingStrategy = (option: string, question: Question) => number;

function getTextSimilarity(first: string, second: string): number {
  return getJaccardSimilarity(toWordSet(first), toWordSet(second));
}

export const GUESSING_STRATEGIES = {
  'longest option': (option) => option.length,
  'shortest option': (option) => -option.length,
  'option without absolutes': (option) => (hasAbsolute(option) ? 0 : 1),
  'option most like the stem': (option, { stem }) => getTextSimilarity(option, stem),
  'option most like the others': (option, { options }) =>
    sum(
      options.filter((other) => other !== option).map((other) => getTextSimilarity(option, other)),
    ),
} satisfies Record<string, GuessingStrategy>;

/** Returns the mean credit, 0..1, that `strategy` earns. Tied options share the credit. */
export function scoreGuessingStrategy(strategy: GuessingStrategy, questions: Question[]): number {
  return mean(
    questions.map((question) => {
      const ratings = question.options.map((option) => strategy(option, question));
      const bestRating = Math.max(...ratings);
      const tieCount = ratings.filter((rating) => rating === bestRating).length;
      return ratings[question.correctIndex] === bestRating ? 1 / tieCount : 0;
    }),
  );
}
