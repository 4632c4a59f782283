const ABSOLUTE_PATTERN =
  /\b(always|never|all|none|only|every|must|cannot|solely|entirely|automatically|regardless|guarantees?)\b/i;

export function hasAbsolute(text: string): boolean {
  return ABSOLUTE_PATTERN.test(text);
}

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function toWordSet(text: string): Set<string> {
  return new Set(splitWords(text));
}

/** Returns the size of the intersection divided by the size of the union. */
export function getJaccardSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return sharedCount / Math.max(1, first.size + second.size - sharedCount);
}
