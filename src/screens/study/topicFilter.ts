import { isInDomain, type ContentIndex } from '../../core/content/contentIndex';
import type { ContentItem } from '../../core/content/contentItem';
import type { DomainFilter, Topic } from '../../core/content/types';

export interface TopicFilter {
  domainFilter: DomainFilter;
  /** Null for every topic of `domainFilter`. */
  topic: Topic | null;
}

export const ALL_TOPICS: TopicFilter = { domainFilter: 'all', topic: null };

export function matchesTopicFilter(
  item: ContentItem,
  { domainFilter, topic }: TopicFilter,
): boolean {
  return topic ? item.topic === topic.code : isInDomain(item, domainFilter);
}

export function describeTopicFilter(
  { domainById }: ContentIndex,
  { domainFilter, topic }: TopicFilter,
): string {
  if (topic) return topic.title;
  return domainFilter === 'all' ? 'All topics' : domainById[domainFilter].name;
}
