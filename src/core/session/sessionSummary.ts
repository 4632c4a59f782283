import type { ContentIndex } from '../content/contentIndex';
import type { ContentItem } from '../content/contentItem';
import type { Domain } from '../content/types';
import { sumAnswers } from '../progress/answerTotals';
import type { AnswerTotals } from '../progress/types';
import { resolveSessionItem } from './sessionItems';
import type { Session, SessionAnswer, SessionItem } from './types';

export interface AnsweredItem extends SessionAnswer {
  sessionItem: SessionItem;
  item: ContentItem;
}

export interface SessionSummary extends AnswerTotals {
  newlyMasteredCount: number;
  domainTotals: (AnswerTotals & { domain: Domain })[];
  misses: AnsweredItem[];
}

function listAnsweredItems(contentIndex: ContentIndex, session: Session): AnsweredItem[] {
  const sessionItemById = new Map(
    session.items.map((sessionItem) => [sessionItem.itemId, sessionItem]),
  );
  return session.answers.flatMap((answer) => {
    const sessionItem = sessionItemById.get(answer.itemId);
    const item = sessionItem && resolveSessionItem(contentIndex, sessionItem);
    return item ? [{ ...answer, sessionItem, item }] : [];
  });
}

export function summarizeSession(contentIndex: ContentIndex, session: Session): SessionSummary {
  const answeredItems = listAnsweredItems(contentIndex, session);
  return {
    ...sumAnswers(session.answers),
    newlyMasteredCount: session.answers.filter(({ isNewlyMastered }) => isNewlyMastered).length,
    domainTotals: contentIndex.domains
      .map((domain) => ({
        domain,
        ...sumAnswers(answeredItems.filter(({ item }) => item.domainId === domain.id)),
      }))
      .filter(({ answerCount }) => answerCount > 0),
    misses: answeredItems.filter(({ result }) => result === 'wrong'),
  };
}
