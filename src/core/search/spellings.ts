/** American and British spellings of the start of a word. */
const PREFIX_PAIRS: [american: string, british: string][] = [
  ['acknowledgment', 'acknowledgement'],
  ['aging', 'ageing'],
  ['aluminum', 'aluminium'],
  ['artifact', 'artefact'],
  ['behavior', 'behaviour'],
  ['centered', 'centred'],
  ['centering', 'centring'],
  ['center', 'centre'],
  ['color', 'colour'],
  ['defense', 'defence'],
  ['demeanor', 'demeanour'],
  ['favor', 'favour'],
  ['fiber', 'fibre'],
  ['fulfillment', 'fulfilment'],
  ['gage', 'gauge'],
  ['gaging', 'gauging'],
  ['gray', 'grey'],
  ['honor', 'honour'],
  ['inquir', 'enquir'],
  ['judgment', 'judgement'],
  ['license', 'licence'],
  ['mold', 'mould'],
  ['practice', 'practise'],
  ['rumor', 'rumour'],
  ['skeptic', 'sceptic'],
];

/** A rule may produce a spelling that does not exist (supervize). No query is expected to use it. */
const SUFFIX_RULES: [pattern: RegExp, replacement: string][] = [
  [/(.{3}[iy])z(e|ing|ation)/, '$1s$2'],
  [/(.{3}[iy])s(e|ing|ation)/, '$1z$2'],
  [/(program)(s?)$/, '$1me$2'],
  [/(program)me(s?)$/, '$1$2'],
  [/(alog)(s?)$/, '$1ue$2'],
  [/(met|lit)er(s?)$/, '$1re$2'],
  [/^(lab|rig)or$/, '$1our'],
  [/(cancel|label|level|model|signal|travel)(ed|er|ing)/, '$1l$2'],
];

/** Returns the British spelling of an American `word`, or the reverse. Otherwise returns `word`. */
export function getAlternateSpelling(word: string): string {
  for (const [american, british] of PREFIX_PAIRS) {
    if (word.startsWith(american)) return word.replace(american, british);
    if (word.startsWith(british)) return word.replace(british, american);
  }
  for (const [pattern, replacement] of SUFFIX_RULES) {
    if (pattern.test(word)) return word.replace(pattern, replacement);
  }
  return word;
}
