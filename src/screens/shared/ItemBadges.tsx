import type { ReactNode } from 'react';

import type { ContentIndex } from '../../core/content/contentIndex';
import type { ContentItem } from '../../core/content/contentItem';
import { useContentIndex } from '../../state/hooks';
import { Badge } from '../../ui/Badge';
import { useAppTheme } from '../../ui/theme/theme';

export function formatItemTopic(
  { domainById, topicByCode }: ContentIndex,
  item: ContentItem,
): string {
  return [domainById[item.domainId].shortName, topicByCode.get(item.topic)?.title].join(' · ');
}

export function TopicBadge({ item }: { item: ContentItem }): ReactNode {
  return <Badge label={formatItemTopic(useContentIndex(), item)} tone={item.domainId} />;
}

/** Names only the domain, for an unanswered item whose topic would hint at its answer. */
export function DomainBadge({ item }: { item: ContentItem }): ReactNode {
  const { name, shortName } = useContentIndex().domainById[item.domainId];
  const { hasLargeText } = useAppTheme();
  return <Badge label={hasLargeText ? shortName : name} tone={item.domainId} />;
}
