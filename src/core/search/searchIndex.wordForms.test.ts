import { expectMatchWithoutCorrection } from '../../../test/search/searchAssertions';
import { createRange } from '../collections';

test.each([
  ['PARETO', 'Pareto'],
  ['Paréto', 'Pareto'],
  ['resume', 'Résumé'],
])('ignores case and accents: %s finds %s', expectMatchWithoutCorrection);

test.each([
  ['auditor’s', "Auditor's notes"],
  ["auditor's", 'Auditor’s notes'],
  ['auditor’s', 'Auditor'],
  ['producers risk', "Producer's risk"],
])('ignores apostrophes: %s finds %s', expectMatchWithoutCorrection);

test.each([
  ['poka yoke', 'Poka-yoke'],
  ['pokayoke', 'Poka-yoke'],
  ['poka-yoke', 'Poka yoke'],
  ['non-conformity', 'Nonconformity'],
  ['non conformities', 'Nonconformity'],
  ['major non con', 'Major nonconformity'],
  ['followup', 'Follow up audit'],
  ['plandocheckact', 'Plan–do–check–act'],
])('ignores hyphens and spaces: %s finds %s', expectMatchWithoutCorrection);

test.each([
  ['audits', 'Audit'],
  ['processes', 'Process'],
  ['parties', 'Third party'],
  ['party', 'Interested parties'],
  ['criteria', 'Criterion'],
  ['criterion', 'Audit criteria'],
  ['analyses', 'Trend analysis'],
  ['KPIs', 'KPI'],
])('ignores plurals: %s finds %s', expectMatchWithoutCorrection);

const spellings = [
  ['organisation', 'Organization'],
  ['programmes', 'Program'],
  ['gauge', 'Gage'],
  ['gage', 'Gauge'],
  ['centre line', 'Centerline'],
  ['behaviour', 'Behavior'],
  ['analyse', 'Analyze'],
  ['judgemental', 'Judgmental'],
  ['labelling', 'Labeling'],
];

test.each(spellings)('matches every prefix of the spelling %s to %s', (query, name) => {
  for (const index of createRange(query.length)) {
    expectMatchWithoutCorrection(query.slice(0, index + 1), name);
  }
});

test.each([
  ['R.P.N.', 'RPN'],
  ['us', 'U.S. regulation'],
  ['R&R', 'Gage R&R'],
  ['r & r', 'Gage R&R'],
  ['r and r', 'Gage R&R'],
  ['gage rr', 'Gage R&R'],
])('ignores punctuation in abbreviations: %s finds %s', expectMatchWithoutCorrection);

const symbols = [
  ['3σ', '3 sigma'],
  ['\u03bc', 'mu'],
  ['\u00b5', 'mu'],
  ['√n', 'sqrt n'],
  ['x̄', 'x-bar'],
  ['X̄', 'xbar'],
  ['95%', '95 percent'],
  ['5 whys', 'five whys'],
  ['6σ', 'six sigma'],
  ['1st party', 'first-party'],
  ['cause & effect', 'cause-and-effect'],
];

test.each(symbols)('matches the symbol %s to the words %s', expectMatchWithoutCorrection);

test.each(symbols)('finds the symbol %s by the words %s', (symbol, words) => {
  expectMatchWithoutCorrection(words, symbol);
});
