import { sortBy } from '../collections';
import { getItemPrompt, type ReferenceEntry } from './contentItem';

const NON_LETTER_INITIAL = '#';

/** Returns the letter under which the A–Z list shows `entry`. */
export function getEntryInitial(entry: ReferenceEntry): string {
  const initial = getItemPrompt(entry).normalize('NFD').charAt(0).toUpperCase();
  return /[A-Z]/.test(initial) ? initial : NON_LETTER_INITIAL;
}

export function sortEntriesByName(entries: ReferenceEntry[]): ReferenceEntry[] {
  return sortBy(entries, (entry) => getItemPrompt(entry).toLowerCase());
}
