import type { QueryWord } from './queryWords';
import type { SearchField } from './vocabulary';

/** Returns the indexes of the items whose `field` satisfies all `queryWords`, ascending. */
export function findItemIndexes(
  queryWords: QueryWord[],
  field: SearchField,
  itemCount: number,
): number[] {
  // For each item, the number of leading `queryWords` that it satisfies.
  const wordCounts = new Uint16Array(itemCount);
  for (const [wordIndex, { matches }] of queryWords.entries()) {
    for (const { itemIndexesByField } of matches) {
      for (const itemIndex of itemIndexesByField[field]) {
        if (wordCounts[itemIndex] === wordIndex) wordCounts[itemIndex] = wordIndex + 1;
      }
    }
    if (!wordCounts.includes(wordIndex + 1)) return [];
  }

  const itemIndexes: number[] = [];
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
    if (wordCounts[itemIndex] === queryWords.length) itemIndexes.push(itemIndex);
  }
  return itemIndexes;
}

/** Returns, for each item index, the item's words that match one of `queryWords`, if any do. */
export function collectMatchedWords(
  queryWords: QueryWord[],
  itemCount: number,
): (string[] | undefined)[] {
  const wordsByItemIndex = new Array<string[] | undefined>(itemCount).fill(undefined);
  const indexedWords = new Set(queryWords.flatMap(({ matches }) => [...matches]));
  for (const { word, itemIndexesByField } of indexedWords) {
    for (const itemIndex of itemIndexesByField.all) {
      const words = wordsByItemIndex[itemIndex];
      if (words) words.push(word);
      else wordsByItemIndex[itemIndex] = [word];
    }
  }
  return wordsByItemIndex;
}
