import { listInflections } from './inflections';
import { getAlternateSpelling } from './spellings';

const SYMBOL_NAMES: [symbol: string, ...names: string[]][] = [
  ['α', 'alpha'],
  ['β', 'beta'],
  ['λ', 'lambda'],
  ['μ', 'mu'],
  ['σ', 'sigma'],
  ['χ', 'chi'],
  ['√', 'sqrt', 'squareroot'],
  ['%', 'percent'],
  ['&', 'and'],
  ['0', 'zero'],
  ['1', 'one'],
  ['2', 'two'],
  ['3', 'three'],
  ['4', 'four'],
  ['5', 'five'],
  ['6', 'six'],
  ['7', 'seven'],
  ['8', 'eight'],
  ['9', 'nine'],
  ['10', 'ten'],
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
];

const SYMBOL_FORMS_BY_WORD = new Map([
  ...SYMBOL_NAMES.flatMap((forms) => forms.map((word): [string, string[]] => [word, forms])),
  // Roman numerals map one way: "type 1" finds Type I, but "i" does not find every 1.
  ['i', ['i', '1']],
  ['ii', ['ii', '2']],
  ['iii', ['iii', '3']],
]);

/** Returns each form in which a query may contain the normalized `word`, including `word` itself. */
export function listWordForms(word: string): string[] {
  const spellings = SYMBOL_FORMS_BY_WORD.get(word) ?? [
    word,
    getAlternateSpelling(word),
    word.replace('&', 'and'),
    word.replace('&', ''),
  ];
  return [...new Set(spellings)].flatMap(listInflections);
}
