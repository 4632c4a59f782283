import { shuffle } from 'simple-statistics';

import { filterAccessible } from '../access';
import type { CalculationType } from '../calculations/types';
import { createRange, groupBy } from '../collections';
import type { ContentItem } from '../content/contentItem';
import type { DomainFilter } from '../content/types';
import { computeDomainStats, type DomainStats } from '../progress/stats';
import { findSuggestedDomain } from '../progress/suggestion';
import type { RandomSource } from '../random';
import { interleaveDomains, orderByPriority } from '../selection/ordering';
import { listStudyPool, type StudyMode } from '../selection/studyPool';
import type { StudyContext } from '../studyContext';
import { createMatchingRounds } from './matchingRounds';
import { createCalculationItem, createSessionItem, listRoundItems } from './sessionItems';
import type { SessionDraft } from './types';

export const QUICK_SESSION_LENGTH = 10;
const FALLBACK_TERM_COUNT = 20;

export interface DraftContext extends StudyContext {
  random: RandomSource;
}

export type DraftFactory = (context: DraftContext) => SessionDraft;

export interface SessionSetup {
  mode: StudyMode;
  domainFilter: DomainFilter;
  /** The maximum item count; Infinity for the whole pool. */
  length: number;
}

/** Returns up to `count` accessible `items`, by priority within a domain and by exam weight across domains. */
export function orderForStudy(
  { contentIndex, progress, isPremium, random }: DraftContext,
  items: ContentItem[],
  count = Infinity,
): ContentItem[] {
  const itemsByDomain = groupBy(filterAccessible(items, isPremium), ({ domainId }) => domainId);
  const prioritizedItems = [...itemsByDomain.values()].flatMap((domainItems) =>
    orderByPriority(domainItems, progress, random, count),
  );
  return interleaveDomains(
    prioritizedItems,
    (domainId) => contentIndex.domainById[domainId].weight,
    random,
  ).slice(0, count);
}

/** Creates a mixed session of the accessible `items`, in the given order. */
export function createItemsDraft(
  context: DraftContext,
  source: SessionDraft['source'],
  items: ContentItem[],
): SessionDraft {
  const sessionItems = filterAccessible(items, context.isPremium).map((item) =>
    createSessionItem(item, context.random),
  );
  return { source, mode: 'mixed', domainFilter: 'all', items: sessionItems, rounds: [] };
}

export function createModeDraft(
  context: DraftContext,
  { mode, domainFilter, length }: SessionSetup,
): SessionDraft {
  const pool = listStudyPool(context, mode, domainFilter);
  if (mode === 'match') {
    // The fallback terms replace any that have a synonym in every round.
    const rounds = createMatchingRounds(
      orderForStudy(context, pool, length + FALLBACK_TERM_COUNT).filter(
        (item) => item.type === 'term',
      ),
      length,
      context.random,
    );
    return { source: 'mode', mode, domainFilter, items: listRoundItems(rounds), rounds };
  }
  const items = orderForStudy(context, pool, length);
  if (mode === 'review') {
    return { ...createItemsDraft(context, 'review', items), domainFilter };
  }
  return { ...createItemsDraft(context, 'mode', items), mode, domainFilter };
}

/** Draws from the suggested domain, or from all domains when every accessible item is mastered. */
export function createQuickDraft(
  context: DraftContext,
  domainStats: DomainStats[] = computeDomainStats(context.contentIndex, context.progress),
): SessionDraft {
  const { contentIndex } = context;
  const domainFilter = findSuggestedDomain(context, domainStats)?.domain.id ?? 'all';
  const pool =
    domainFilter === 'all'
      ? contentIndex.practiceItems
      : contentIndex.practiceItemsByDomain[domainFilter];
  const items = orderForStudy(context, pool, QUICK_SESSION_LENGTH);
  return {
    ...createItemsDraft(context, 'quick', items),
    domainFilter,
  };
}

export function createTopicDraft(context: DraftContext, topicCode: string): SessionDraft {
  const pool = context.contentIndex.practiceItemsByTopic.get(topicCode) ?? [];
  const items = orderForStudy(context, pool, QUICK_SESSION_LENGTH);
  return createItemsDraft(context, 'topic', items);
}

export function createCaseStudyDraft(context: DraftContext, caseStudyId: string): SessionDraft {
  const questions = context.contentIndex.questionsByCaseStudyId.get(caseStudyId) ?? [];
  return { ...createItemsDraft(context, 'caseStudy', questions), mode: 'mcq' };
}

/** Creates `problemCount` problems. No type repeats before each of `calculationTypes` has appeared. */
export function createCalculationDraft(
  { random }: DraftContext,
  calculationTypes: CalculationType[],
  problemCount: number,
): SessionDraft {
  const items = createRange(problemCount)
    .flatMap(() => shuffle(calculationTypes, random))
    .slice(0, problemCount)
    .map((calculationType) => createCalculationItem(calculationType, random));
  return { source: 'calculation', mode: 'mcq', domainFilter: 'all', items, rounds: [] };
}
