import type { ContentPack } from '../../../src/core/content/types';
import { getJaccardSimilarity, splitWords, toWordSet } from './words';

const MAX_PROMPT_SIMILARITY = 0.8;
const MAX_MATCHABLE_DEFINITION_LENGTH = 140;
const POSITION_PATTERNS = [
  /\b(all|none|both|neither) of (the above|these options)\b/i,
  /\b([Oo]ptions?|[Aa]nswers?|[Cc]hoices?) \(?[A-D1-4]\b/,
  /\b(first|second|third|fourth|last) (option|choice)\b/i,
];

/** Options are shuffled, so no text may refer to a letter or position. */
export function findPositionReferences(pack: ContentPack): string[] {
  return pack.questions
    .filter((question) =>
      [question.stem, question.explanation, ...question.options, ...question.optionRationales].some(
        (text) => POSITION_PATTERNS.some((pattern) => pattern.test(text)),
      ),
    )
    .map(({ id }) => `text must not refer to an option's letter or position (${id})`);
}

export function findDuplicateOptions(pack: ContentPack): string[] {
  return pack.questions
    .filter(({ options }) => new Set(options).size < options.length)
    .map(({ id }) => `options must be distinct (${id})`);
}

function findSimilarPairs(prompts: { id: string; text: string }[]): string[] {
  const wordSets = prompts.map(({ id, text }) => ({ id, words: toWordSet(text) }));
  return wordSets.flatMap((first, index) =>
    wordSets
      .slice(index + 1)
      .filter((second) => getJaccardSimilarity(first.words, second.words) > MAX_PROMPT_SIMILARITY)
      .map(
        (second) =>
          `prompt similarity must be at most ${MAX_PROMPT_SIMILARITY} (${first.id}, ${second.id})`,
      ),
  );
}

export function findSimilarPrompts(pack: ContentPack): string[] {
  return [
    pack.flashcards.map(({ id, front }) => ({ id, text: front })),
    pack.questions.map(({ id, stem }) => ({ id, text: stem })),
    pack.drills.map(({ id, statement }) => ({ id, text: statement })),
    pack.terms.map(({ id, definition }) => ({ id, text: definition })),
  ].flatMap(findSimilarPairs);
}

function containsPhrase(text: string, phrase: string): boolean {
  return ` ${splitWords(text).join(' ')} `.includes(` ${splitWords(phrase).join(' ')} `);
}

export function findMatchableTermErrors(pack: ContentPack): string[] {
  const matchableTerms = pack.terms.filter(({ matchable }) => matchable);
  const lengthErrors = matchableTerms
    .filter(({ definition }) => definition.length > MAX_MATCHABLE_DEFINITION_LENGTH)
    .map(
      ({ id, definition }) =>
        `definition length must be at most ${MAX_MATCHABLE_DEFINITION_LENGTH}, received ${definition.length} (${id})`,
    );
  const nameErrors = matchableTerms.flatMap(({ id, term, aliases, definition }) =>
    [term, ...aliases]
      .filter((name) => containsPhrase(definition, name))
      .map((name) => `definition must not contain "${name}" (${id})`),
  );
  return [...lengthErrors, ...nameErrors];
}
