import { MINUTE_MS } from '../time';
import type { Session, SessionAnswer, SessionItem } from './types';

export const MAX_MS_PER_ITEM = 5 * MINUTE_MS;

export function listUnansweredItems({ items, answers }: Session): SessionItem[] {
  const answeredIds = new Set(answers.map(({ itemId }) => itemId));
  return items.filter(({ itemId }) => !answeredIds.has(itemId));
}

export function findAnswer({ answers }: Session, itemId: string): SessionAnswer | undefined {
  return answers.find((answer) => answer.itemId === itemId);
}

export function findSessionItem({ items }: Session, itemId: string): SessionItem | undefined {
  return items.find((item) => item.itemId === itemId);
}
