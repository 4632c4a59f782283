export const HIGHLIGHT_SUFFIX = ' (highlighted)';

export function markHighlights(texts: string[], highlightedIndexes: number[] = []): string[] {
  return texts.map((text, index) =>
    highlightedIndexes.includes(index) ? text + HIGHLIGHT_SUFFIX : text,
  );
}
