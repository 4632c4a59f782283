import { buildTermItems } from '../../../test/search/buildSearchItems';
import { expectMatch, searchPrompts } from '../../../test/search/searchAssertions';

test.each([
  ['an inserted letter', 'paretto', 'Pareto'],
  ['a deleted letter', 'corective', 'Corrective action'],
  ['a substituted letter', 'kalibration', 'Calibration'],
  ['transposed letters', 'auidt', 'Audit'],
  ['transposed letters in an abbreviation', 'ckp', 'Cpk'],
  ['a typo in a partly typed word', 'noncomfor', 'Nonconformity'],
  ['missing spaces', 'rootcauseanalysis', 'Root cause analysis'],
])('tolerates %s', (_description, query, name) => {
  expectMatch(query, name);
});

test('corrects a typo that is a word of another item', () => {
  expect(searchPrompts(buildTermItems(['Audit trail', 'Trial']), 'audit trial')).toEqual([
    'Audit trail',
  ]);
});

test('adds no typo matches to a query that has real matches', () => {
  expect(searchPrompts(buildTermItems(['Lean', 'Mean']), 'mean')).toEqual(['Mean']);
});

test('does not tolerate two typos in a word', () => {
  expect(searchPrompts(buildTermItems(['Calibration']), 'calabrasion')).toEqual([]);
});

test('does not correct a number', () => {
  expect(searchPrompts(buildTermItems(['ISO 9001']), '9004')).toEqual([]);
});
