const IRREGULAR_INFLECTIONS: string[][] = [
  ['analysis', 'analyses'],
  ['appendix', 'appendices', 'appendixes'],
  ['axis', 'axes'],
  ['bias', 'biases'],
  ['criterion', 'criteria'],
  ['diagnosis', 'diagnoses'],
  ['formula', 'formulas', 'formulae'],
  ['hypothesis', 'hypotheses'],
  ['index', 'indices', 'indexes'],
  ['matrix', 'matrices'],
  ['status', 'statuses'],
  ['stratum', 'strata'],
];

const IRREGULAR_INFLECTIONS_BY_WORD = new Map(
  IRREGULAR_INFLECTIONS.flatMap((words) => words.map((word) => [word, words])),
);

/** The first rule that matches converts a plural to its singular, or a singular to its plural. */
const SUFFIX_RULES: [pattern: RegExp, replacement: string][] = [
  [/(..)ies$/, '$1y'],
  [/(ss|x|ch|sh)es$/, '$1'],
  [/(.(?:ss|x|ch|sh))$/, '$1es'],
  [/(...)s$/, '$1'],
  [/(..[^aeiou])y$/, '$1ies'],
  [/([a-z][a-rt-z])$/, '$1s'],
];

/** Returns the singular and plural forms of `word`, which is treated as a noun. */
export function listInflections(word: string): string[] {
  const irregularInflections = IRREGULAR_INFLECTIONS_BY_WORD.get(word);
  if (irregularInflections) return irregularInflections;
  for (const [pattern, replacement] of SUFFIX_RULES) {
    if (pattern.test(word)) return [word, word.replace(pattern, replacement)];
  }
  return [word];
}
