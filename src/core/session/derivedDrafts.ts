import { shuffle } from 'simple-statistics';

import { canAccess } from '../access';
import { findTerms } from '../content/contentIndex';
import type { StudyContext } from '../studyContext';
import { createMatchingRounds } from './matchingRounds';
import type { DraftContext } from './sessionDrafts';
import {
  createCalculationItem,
  drawOptionOrder,
  listRoundItems,
  resolveSessionItem,
} from './sessionItems';
import { listUnansweredItems } from './sessionProgress';
import type { MatchingRound, Session, SessionDraft, SessionItem } from './types';

function getAvailability(
  { contentIndex, isPremium }: StudyContext,
  sessionItem: SessionItem,
): 'available' | 'locked' | 'removed' {
  const item = resolveSessionItem(contentIndex, sessionItem);
  if (!item) return 'removed';
  return canAccess(item, isPremium) ? 'available' : 'locked';
}

function filterAvailable(context: StudyContext, sessionItems: SessionItem[]): SessionItem[] {
  return sessionItems.filter(
    (sessionItem) => getAvailability(context, sessionItem) === 'available',
  );
}

/** Gives a question a new option order, and a calculation new numbers. */
function redrawItem({ random }: DraftContext, sessionItem: SessionItem): SessionItem {
  if (sessionItem.calculation)
    return createCalculationItem(sessionItem.calculation.calculationType, random);
  return sessionItem.optionOrder
    ? { ...sessionItem, optionOrder: drawOptionOrder(random) }
    : sessionItem;
}

function redrawRounds(
  { contentIndex, random }: DraftContext,
  sessionItems: SessionItem[],
): MatchingRound[] {
  const terms = findTerms(
    contentIndex,
    sessionItems.map(({ itemId }) => itemId),
  );
  return createMatchingRounds(terms, terms.length, random);
}

export function createRepeatDraft(context: DraftContext, session: Session): SessionDraft {
  const { source, mode, domainFilter } = session;
  const availableItems = filterAvailable(context, session.items);
  const items = source === 'caseStudy' ? availableItems : shuffle(availableItems, context.random);
  if (mode === 'match') {
    const rounds = redrawRounds(context, items);
    return { source, mode, domainFilter, items: listRoundItems(rounds), rounds };
  }
  return {
    source,
    mode,
    domainFilter,
    items: items.map((item) => redrawItem(context, item)),
    rounds: [],
  };
}

/** Returns the items that were missed in `session` and are still available. */
export function listReviewableMisses(context: StudyContext, session: Session): SessionItem[] {
  const missedIds = new Set(
    session.answers.filter(({ result }) => result === 'wrong').map(({ itemId }) => itemId),
  );
  return filterAvailable(
    context,
    session.items.filter(({ itemId }) => missedIds.has(itemId)),
  );
}

export function createMissesDraft(context: DraftContext, session: Session): SessionDraft {
  const items = listReviewableMisses(context, session).map((item) => redrawItem(context, item));
  return { source: 'review', mode: 'mixed', domainFilter: session.domainFilter, items, rounds: [] };
}

export interface ResumedContent extends Pick<Session, 'items' | 'rounds'> {
  lockedItemCount: number;
}

/** Drops the unanswered items of `session` that are now locked or missing from the pack. */
export function getResumedContent(context: DraftContext, session: Session): ResumedContent {
  const unansweredItems = listUnansweredItems(session);
  const availableItems = filterAvailable(context, unansweredItems);
  const lockedItemCount = unansweredItems.filter(
    (item) => getAvailability(context, item) === 'locked',
  ).length;
  const unansweredItemSet = new Set(unansweredItems);
  const answeredItems = session.items.filter((item) => !unansweredItemSet.has(item));
  if (session.mode !== 'match') {
    return { items: [...answeredItems, ...availableItems], rounds: [], lockedItemCount };
  }
  // A round also displays its matched terms, so its layout is kept only while every term is available.
  const roundItems = listRoundItems(session.rounds);
  if (filterAvailable(context, roundItems).length === roundItems.length) {
    return { items: session.items, rounds: session.rounds, lockedItemCount };
  }
  const rounds = redrawRounds(context, availableItems);
  return { items: [...answeredItems, ...listRoundItems(rounds)], rounds, lockedItemCount };
}
