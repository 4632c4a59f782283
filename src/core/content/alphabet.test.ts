import { buildTerm } from '../../../test/builders/content';
import { getEntryInitial, sortEntriesByName } from './alphabet';
import { getItemPrompt, type TermItem } from './contentItem';

function buildEntry(term: string): TermItem {
  return { ...buildTerm({ term }), type: 'term' };
}

test.each([
  ['Audit', 'A'],
  ['p chart', 'P'],
  ['Écart', 'E'],
  ['5S', '#'],
  ['σ level', '#'],
])('the initial of "%s" is %s', (name, expectedInitial) => {
  expect(getEntryInitial(buildEntry(name))).toBe(expectedInitial);
});

test.each([
  ['case', ['Audit', 'c chart', 'Defect']],
  ['accents', ['Écart', 'Evidence', 'Finding']],
])('sortEntriesByName ignores %s', (_description, expectedNames) => {
  const entries = expectedNames.toReversed().map(buildEntry);

  expect(sortEntriesByName(entries).map(getItemPrompt)).toEqual(expectedNames);
});
