import { sortBy } from '../collections';
import { getItemPrompt, type ReferenceEntry } from './contentItem';

const NON_LETTER_INITIAL = '#';

/** Returns the name of `entry` in lowercase and without accents. */
function getSortKey(entry: ReferenceEntry): string {
  return getItemPrompt(entry).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the letter under which the A–Z list shows `entry`. */
export function getEntryInitial(entry: ReferenceEntry): string {
  const initial = getSortKey(entry).charAt(0).toUpperCase();
  return /[A-Z]/.test(initial) ? initial : NON_LETTER_INITIAL;
}

export function sortEntriesByName(entries: ReferenceEntry[]): ReferenceEntry[] {
  return sortBy(entries, getSortKey);
}
