import { getItemPrompt, isReferenceEntry, type ContentItem } from '../content/contentItem';
import { tokenizeText } from './tokens';

interface ItemWords {
  /** The words of an entry's name, or of another item's prompt. */
  name: string[];
  aliases: string[][];
  /** Words that find the item but do not affect its rank. */
  otherWords: string[];
}

interface ParsedText {
  words: string[];
  /** Each hyphenated sequence as one word: poka-yoke gives pokayoke. */
  compounds: string[];
}

const HYPHENS = new Set(['-', '\u2010', '\u2011', '\u2013']);

function parseText(text: string): ParsedText {
  const words: string[] = [];
  const compounds: string[] = [];
  let compound = '';
  for (const { word, endIndex } of tokenizeText(text)) {
    words.push(word);
    compound += word;
    if (HYPHENS.has(text.charAt(endIndex))) continue;
    if (compound !== word) compounds.push(compound);
    compound = '';
  }
  return { words, compounds };
}

/** Concatenates each adjacent pair of `words`, so that flowchart finds Flow chart. */
function joinWordPairs(words: string[]): string[] {
  return words.slice(1).map((_word, index) => words.slice(index, index + 2).join(''));
}

/** Returns the searchable words of `item`. Answers are excluded, because they may be locked. */
export function extractItemWords(item: ContentItem): ItemWords {
  const name = parseText(getItemPrompt(item));
  if (!isReferenceEntry(item)) return { name: name.words, aliases: [], otherWords: name.compounds };

  const aliases = item.aliases.map(parseText);
  const body = parseText(
    item.type === 'metric' ? `${item.definition} ${item.formula}` : item.definition,
  );
  const nameCompounds = [name, ...aliases].flatMap(({ words, compounds }) => [
    ...compounds,
    ...joinWordPairs(words),
  ]);
  return {
    name: name.words,
    aliases: aliases.map(({ words }) => words),
    otherWords: [...nameCompounds, ...body.words, ...body.compounds],
  };
}
