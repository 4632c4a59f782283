import { createRecord, groupBy, sortBy } from '../collections';
import {
  isPracticeItem,
  type ContentItem,
  type DrillItem,
  type FlashcardItem,
  type MetricItem,
  type QuestionItem,
  type TermItem,
} from './contentItem';
import {
  DOMAIN_IDS,
  type CaseStudy,
  type ContentPack,
  type Domain,
  type DomainFilter,
  type DomainId,
  type Topic,
} from './types';

export interface ContentIndex {
  pack: ContentPack;
  domains: Domain[];
  domainById: Record<DomainId, Domain>;
  topicByCode: Map<string, Topic>;
  itemById: Map<string, ContentItem>;
  terms: TermItem[];
  metrics: MetricItem[];
  /** Every question: standalone, in a case study or in an exam form. */
  questions: QuestionItem[];
  /** The items that satisfy `isPracticeItem`. */
  practiceItems: ContentItem[];
  practiceItemsByMode: {
    card: FlashcardItem[];
    mcq: QuestionItem[];
    tf: DrillItem[];
    match: TermItem[];
  };
  practiceItemsByDomain: Record<DomainId, ContentItem[]>;
  /** Omits a topic without practice items. */
  practiceItemsByTopic: Map<string, ContentItem[]>;
  caseStudyById: Map<string, CaseStudy>;
  questionsByCaseStudyId: Map<string | undefined, QuestionItem[]>;
}

function findDomain(pack: ContentPack, domainId: DomainId): Domain {
  const domain = pack.domains.find(({ id }) => id === domainId);
  if (!domain) throw new Error(`pack.domains must contain domainId ${domainId}`);
  return domain;
}

export function createContentIndex(pack: ContentPack): ContentIndex {
  const flashcards = pack.flashcards.map((record): FlashcardItem => ({
    ...record,
    type: 'flashcard',
  }));
  const questions = pack.questions.map((record): QuestionItem => ({ ...record, type: 'question' }));
  const drills = pack.drills.map((record): DrillItem => ({ ...record, type: 'drill' }));
  const terms = pack.terms.map((record): TermItem => ({ ...record, type: 'term' }));
  const metrics = pack.metrics.map((record): MetricItem => ({ ...record, type: 'metric' }));

  const practiceItemsByMode = {
    card: flashcards,
    mcq: questions.filter(isPracticeItem),
    tf: drills,
    match: terms.filter(isPracticeItem),
  };
  const practiceItems = Object.values(practiceItemsByMode).flat();
  return {
    pack,
    domains: sortBy(pack.domains, ({ order }) => order),
    domainById: createRecord(DOMAIN_IDS, (domainId) => findDomain(pack, domainId)),
    topicByCode: new Map(pack.topics.map((topic) => [topic.code, topic])),
    itemById: new Map(
      [...flashcards, ...questions, ...drills, ...terms, ...metrics].map((item) => [item.id, item]),
    ),
    terms,
    metrics,
    questions,
    practiceItems,
    practiceItemsByMode,
    practiceItemsByDomain: createRecord(DOMAIN_IDS, (domainId) =>
      filterByDomain(practiceItems, domainId),
    ),
    practiceItemsByTopic: groupBy(practiceItems, ({ topic }) => topic),
    caseStudyById: new Map(pack.caseStudies.map((caseStudy) => [caseStudy.id, caseStudy])),
    questionsByCaseStudyId: groupBy(questions, ({ caseStudyId }) => caseStudyId),
  };
}

/** Returns the items of `itemIds` that the pack contains. Retired ids are ignored. */
export function findItems(contentIndex: ContentIndex, itemIds: readonly string[]): ContentItem[] {
  return itemIds
    .map((itemId) => contentIndex.itemById.get(itemId))
    .filter((item) => item !== undefined);
}

export function findTerms(contentIndex: ContentIndex, termIds: string[]): TermItem[] {
  return findItems(contentIndex, termIds).filter((item) => item.type === 'term');
}

/** Returns the case studies that belong to no exam form. */
export function listPracticeCaseStudies({ caseStudies }: ContentPack): CaseStudy[] {
  return caseStudies.filter(({ examFormId }) => examFormId === undefined);
}

export function findCaseStudy(
  contentIndex: ContentIndex,
  question: QuestionItem,
): CaseStudy | undefined {
  return question.caseStudyId === undefined
    ? undefined
    : contentIndex.caseStudyById.get(question.caseStudyId);
}

export function isInDomain(item: { domainId: DomainId }, domainFilter: DomainFilter): boolean {
  return domainFilter === 'all' || item.domainId === domainFilter;
}

export function filterByDomain<Item extends { domainId: DomainId }>(
  items: Item[],
  domainFilter: DomainFilter,
): Item[] {
  return items.filter((item) => isInDomain(item, domainFilter));
}

/** Returns `items` in the order of the topic outline. */
export function sortByTopic<Item extends { topic: string }>(
  contentIndex: ContentIndex,
  items: Item[],
): Item[] {
  const itemsByTopic = groupBy(items, ({ topic }) => topic);
  return contentIndex.pack.topics.flatMap(({ code }) => itemsByTopic.get(code) ?? []);
}
