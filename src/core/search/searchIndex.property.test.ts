import fc from 'fast-check';

import { buildTermItems } from '../../../test/search/buildSearchItems';
import { searchPrompts } from '../../../test/search/searchAssertions';
import { createSearchIndex } from './searchIndex';
import { splitWords } from './tokens';

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
const anyWord = fc.oneof(
  fc.stringMatching(/^[A-Za-z0-9]{1,8}$/),
  fc.constantFrom('Audit', 'audits', 'auditor’s', 'p', '5', 'five', 'σ', 'x̄', 'R&R', '(Cpk)'),
);
const anyName = fc
  .tuple(fc.array(anyWord, { minLength: 1, maxLength: 4 }), fc.constantFrom(' ', '-'))
  .map(([words, separator]) => words.join(separator));

test('never throws', () => {
  fc.assert(
    fc.property(fc.array(anyText), anyText, (names, query) => {
      expect(() => searchPrompts(buildTermItems(names), query)).not.toThrow();
    }),
  );
});

test('lists every entry first for its own name', () => {
  const distinctNames = fc.uniqueArray(anyName, {
    selector: (name) => splitWords(name).join(''),
  });

  fc.assert(
    fc.property(distinctNames, (names) => {
      const index = createSearchIndex(buildTermItems(names));

      expect(names.map((name) => index.searchItems(name)[0]?.item.term)).toEqual(names);
    }),
  );
});
