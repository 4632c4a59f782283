import type { ContentIndex } from '../content/contentIndex';
import { isPracticeItem, type ContentItem } from '../content/contentItem';
import type { Domain } from '../content/types';
import { sumAnswers } from '../progress/answerTotals';
import type { AnswerTotals } from '../progress/types';
import { resolveSessionItem } from './sessionItems';
import type { Session, SessionAnswer, SessionItem } from './types';

interface AnsweredItem extends SessionAnswer {
  sessionItem: SessionItem;
  item: ContentItem;
}

interface SessionSummary extends AnswerTotals {
  /** Null when no answered item counts toward mastery, as in a case study or a calculation set. */
  newlyMasteredCount: number | null;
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

function countNewlyMastered(answeredItems: AnsweredItem[]): number | null {
  const practiceAnswers = answeredItems.filter(
    ({ item, sessionItem }) => !sessionItem.calculation && isPracticeItem(item),
  );
  if (practiceAnswers.length === 0) return null;
  return practiceAnswers.filter(({ isNewlyMastered }) => isNewlyMastered).length;
}

export function summarizeSession(contentIndex: ContentIndex, session: Session): SessionSummary {
  const answeredItems = listAnsweredItems(contentIndex, session);
  return {
    ...sumAnswers(session.answers),
    newlyMasteredCount: countNewlyMastered(answeredItems),
    domainTotals: contentIndex.domains
      .map((domain) => ({
        domain,
        ...sumAnswers(answeredItems.filter(({ item }) => item.domainId === domain.id)),
      }))
      .filter(({ answerCount }) => answerCount > 0),
    misses: answeredItems.filter(({ result }) => result === 'wrong'),
  };
}
