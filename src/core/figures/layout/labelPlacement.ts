import { sum } from 'simple-statistics';

import { sortBy } from '../../collections';
import type { Interval } from '../scales';
import type { LabeledValue } from '../types';

export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 13;
export const LABEL_GAP = 6;

/** Approximate advance widths of Inter, in em. The first matching pattern applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[ .,:'ijlI]/, widthEm: 0.29 },
  { pattern: /[frt()/]/, widthEm: 0.39 },
  { pattern: /[mwMW%]/, widthEm: 0.99 },
  { pattern: /[A-Z]/, widthEm: 0.74 },
  { pattern: /[a-z]/, widthEm: 0.6 },
];
const DEFAULT_WIDTH_EM = 0.64;

interface Span {
  center: number;
  size: number;
}

function getCharacterWidthEm(character: string): number {
  return (
    CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM
  );
}

/** SVG text cannot be measured before it is drawn, so layouts use this slight overestimate. */
export function estimateTextWidth(text: string): number {
  return sum(Array.from(text, getCharacterWidthEm)) * LABEL_FONT_SIZE;
}

export function getMaxLabelWidth(items: Pick<LabeledValue, 'label'>[]): number {
  return Math.max(0, ...items.map(({ label }) => estimateTextWidth(label)));
}

/** Moves `spans` along one axis until they lie in the interval without overlap. Sorts by center. */
export function separateSpans<Item extends Span>(spans: Item[], [start, end]: Interval): Item[] {
  let remainingSize = sum(spans.map(({ size }) => size));
  let previousEnd = start;
  const separatedSpans: Item[] = [];
  for (const span of sortBy(spans, ({ center }) => center)) {
    const preferredStart = span.center - span.size / 2;
    const spanStart = Math.min(Math.max(preferredStart, previousEnd), end - remainingSize);
    separatedSpans.push({ ...span, center: spanStart + span.size / 2 });
    previousEnd = spanStart + span.size;
    remainingSize -= span.size;
  }
  return separatedSpans;
}
