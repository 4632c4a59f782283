import type { ContentIndex } from './content/contentIndex';
import type { ProgressTable } from './progress/progressTable';
import type { Bookmark } from './progress/types';
import type { LocalDate } from './time';

/** The inputs of the rules that choose what to study. */
export interface StudyContext {
  contentIndex: ContentIndex;
  progress: ProgressTable;
  bookmarks: Record<string, Bookmark>;
  isPremium: boolean;
  today: LocalDate;
}
