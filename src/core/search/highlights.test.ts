import fc from 'fast-check';

import type { FlashcardItem } from '../content/contentItem';
import { splitHighlights, type HighlightPart } from './highlights';
import { createSearchIndex } from './searchIndex';

function getHighlightParts(text: string, query: string): HighlightPart[] {
  const item: FlashcardItem = {
    type: 'flashcard',
    id: 'F1',
    domainId: 'D1',
    topic: 'I.A',
    isPreview: true,
    front: text,
    back: '',
  };
  const [result] = createSearchIndex([item]).searchItems(query);
  return splitHighlights(text, result ?? { item, matchedWords: [] }, query);
}

/** `expected` is the searched text with each highlighted part in brackets. */
function expectHighlights(query: string, expected: string): void {
  const parts = getHighlightParts(expected.replace(/[[\]]/g, ''), query);

  expect(parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(expected);
}

test.each([
  ['correct', '[Correct]ive action'],
  ['pare', '[Paré]to'],
  ['pare', '[Pare\u0301]to'],
  ['pokay', '[Poka-y]oke'],
  ['non conf', '[Nonconf]ormity'],
  ['auditor', '[Auditor]’s notes'],
])('highlights only the typed prefix: %s in %s', expectHighlights);

test.each([
  ['auidt', '[Audit] plan'],
  ['criterion', 'Audit [criteria]'],
  ['organis', '[Organization]'],
  ['non conformities', 'Major [nonconformity]'],
  ['sigma', '3[σ]'],
  ['xbar', '[x̄] chart'],
  ['r and r', 'Gage [R&R]'],
])('highlights the whole word of any other match: %s in %s', expectHighlights);

test('highlights every occurrence', () => {
  expectHighlights('audit', 'An [audit]or [audit]s');
});

test('highlights every word of the query', () => {
  expectHighlights('act corr', '[Corr]ective [act]ion');
});

test('does not highlight inside a word', () => {
  expectHighlights('act', '[Act] on facts');
});

test('returns one plain part for a blank query', () => {
  expect(getHighlightParts('Audit plan', '')).toEqual([{ text: 'Audit plan', isMatch: false }]);
});

test('returns parts that concatenate to the text', () => {
  const anyText = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.string({
      unit: fc.constantFrom('a', 'R', '5', 'é', 'İ', 'σ', '\u0304', '😀', '’', '&', '.', '-', ' '),
    }),
  );

  fc.assert(
    fc.property(anyText, anyText, anyText, (textBefore, query, textAfter) => {
      const text = `${textBefore} ${query}${textAfter}`;

      const parts = getHighlightParts(text, query);

      expect(parts.map((part) => part.text).join('')).toBe(text);
    }),
  );
});
