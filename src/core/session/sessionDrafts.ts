import { shuffle } from 'simple-statistics';

import { filterAccessible } from '../access';
import type { CalculationType } from '../calculations/types';
import { createRange } from '../collections';
import { filterByDomain } from '../content/contentIndex';
import type { ContentItem } from '../content/contentItem';
import type { DomainFilter } from '../content/types';
import { computeDomainStats } from '../progress/stats';
import { findSuggestedDomain } from '../progress/suggestion';
import type { RandomSource } from '../random';
import { interleaveDomains, orderByPriority } from '../selection/ordering';
import { listStudyPool, type StudyMode } from '../selection/studyPool';
import type { StudyContext } from '../studyContext';
import { createMatchingRounds } from './matchingRounds';
import { createCalculationItem, createSessionItem, listRoundItems } from './sessionItems';
import type { SessionDraft } from './types';

export const QUICK_SESSION_LENGTH = 10;

export interface DraftContext extends StudyContext {
  random: RandomSource;
}

export interface SessionSetup {
  mode: StudyMode;
  domainFilter: DomainFilter;
  /** The maximum item count; Infinity for the whole pool. */
  length: number;
}

/** Returns the accessible `items`, by priority within a domain and by exam weight across domains. */
export function orderForStudy(
  { contentIndex, progress, isPremium, random }: DraftContext,
  items: ContentItem[],
): ContentItem[] {
  const prioritizedItems = orderByPriority(filterAccessible(items, isPremium), progress, random);
  return interleaveDomains(
    prioritizedItems,
    (domainId) => contentIndex.domainById[domainId].weight,
    random,
  );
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
  const items = orderForStudy(context, listStudyPool(context, mode, domainFilter));
  if (mode === 'match') {
    const rounds = createMatchingRounds(
      items.filter((item) => item.type === 'term'),
      length,
      context.random,
    );
    return { source: 'mode', mode, domainFilter, items: listRoundItems(rounds), rounds };
  }
  if (mode === 'review') {
    return { ...createItemsDraft(context, 'review', items.slice(0, length)), domainFilter };
  }
  return { ...createItemsDraft(context, 'mode', items.slice(0, length)), mode, domainFilter };
}

/** Draws from the suggested domain, or from all domains when every accessible item is mastered. */
export function createQuickDraft(context: DraftContext): SessionDraft {
  const { contentIndex, progress } = context;
  const domainFilter =
    findSuggestedDomain(context, computeDomainStats(contentIndex, progress))?.domain.id ?? 'all';
  const items = orderForStudy(context, filterByDomain(contentIndex.practiceItems, domainFilter));
  return {
    ...createItemsDraft(context, 'quick', items.slice(0, QUICK_SESSION_LENGTH)),
    domainFilter,
  };
}

export function createTopicDraft(context: DraftContext, topicCode: string): SessionDraft {
  const items = orderForStudy(
    context,
    context.contentIndex.practiceItems.filter(({ topic }) => topic === topicCode),
  );
  return createItemsDraft(context, 'topic', items.slice(0, QUICK_SESSION_LENGTH));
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
