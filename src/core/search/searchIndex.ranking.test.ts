import { buildTermItem, buildTermItems } from '../../../test/search/buildSearchItems';
import { searchPrompts } from '../../../test/search/searchAssertions';

const exactName = buildTermItem('CAR');
const exactAlias = buildTermItem('Action request', { aliases: ['CAR'] });
const namePrefix = buildTermItem('Card');
const aliasPrefix = buildTermItem('Kanban', { aliases: ['Card system'] });
const wordInName = buildTermItem('Due care');
const wordInDefinition = buildTermItem('Closure', { definition: 'Ends a CAR.' });

test.each([
  ['an exact name before an exact alias', exactName, exactAlias],
  ['an exact alias before a name prefix', exactAlias, namePrefix],
  ['a name prefix before an alias prefix', namePrefix, aliasPrefix],
  ['an alias prefix before a later word of a name', aliasPrefix, wordInName],
  ['a word of a name before a word of a definition', wordInName, wordInDefinition],
])('lists %s', (_description, first, second) => {
  expect(searchPrompts([second, first], 'car')).toEqual([first.term, second.term]);
});

test('lists an equivalent name before a name prefix', () => {
  expect(searchPrompts(buildTermItems(['5 whys form', 'Five whys']), '5 why')).toEqual([
    'Five whys',
    '5 whys form',
  ]);
});

test('ranks typo matches by the corrected query', () => {
  expect(searchPrompts(buildTermItems(['Desk audit', 'Audit plan', 'Audit']), 'auidt')).toEqual([
    'Audit',
    'Audit plan',
    'Desk audit',
  ]);
});

test('keeps the given order within a rank', () => {
  expect(searchPrompts(buildTermItems(['Audit scope', 'Audit plan']), 'aud')).toEqual([
    'Audit scope',
    'Audit plan',
  ]);
});
