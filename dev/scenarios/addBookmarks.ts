import type { ContentItem } from '../../src/core/content/contentItem';
import { toTimestamp } from '../../src/core/time';
import { bookmarksSlice } from '../../src/state/bookmarks';
import type { ScenarioBuilder } from './ScenarioBuilder';

export function addBookmarks(builder: ScenarioBuilder, items: ContentItem[]): void {
  for (const { id } of items) {
    builder.dispatch(
      bookmarksSlice.actions.bookmarkToggled({
        itemId: id,
        createdAt: toTimestamp(builder.timeMs),
      }),
    );
  }
}
