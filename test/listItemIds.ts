import type { SessionItem } from '../src/core/session/types';

export function listItemIds({ items }: { items: SessionItem[] }) {
  return items.map(({ itemId }) => itemId);
}
