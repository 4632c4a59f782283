import type { ReactNode } from 'react';

import { getCardFaces } from '../../core/content/cardFaces';
import type { ContentItem } from '../../core/content/contentItem';
import { resolveSessionItem } from '../../core/session/sessionItems';
import { useContentIndex } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { Column } from '../../ui/Stack';
import { CardAnswer } from '../../ui/study/CardText';
import type { ScreenProps, StackParamList } from '../navigation';
import { DrillStatement } from '../question/DrillStatement';
import { DrillVerdict } from '../question/DrillVerdict';
import { ExplainedQuestion } from '../question/ExplainedQuestion';
import { EntryDetail } from '../reference/EntryDetail';
import { BackHeader } from '../shared/BackHeader';
import { BookmarkButton } from '../shared/BookmarkButton';
import { TopicBadge } from '../shared/ItemBadges';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { LockedContent, RemovedContent } from '../shared/UnavailableContent';
import { useIsLocked } from '../shared/useIsLocked';

function ItemDetail({
  item,
  sessionItem,
  selectedIndex,
}: StackParamList['Item'] & { item: ContentItem }): ReactNode {
  if (useIsLocked(item)) return <LockedContent />;
  switch (item.type) {
    case 'term':
    case 'metric':
      return <EntryDetail entry={item} />;
    case 'question':
      return (
        <ExplainedQuestion
          question={item}
          optionOrder={sessionItem.optionOrder}
          selectedIndex={selectedIndex}
        />
      );
    case 'drill':
      return (
        <ScreenBody>
          <Column gap="md">
            <DrillStatement drill={item} />
            <DrillVerdict drill={item} />
          </Column>
        </ScreenBody>
      );
    case 'flashcard':
      return (
        <ScreenBody>
          <Card gap="xl">
            <TopicBadge item={item} />
            <CardAnswer faces={getCardFaces(item)} />
          </Card>
          <ReportProblemButton item={item} />
        </ScreenBody>
      );
  }
}

/** Shows any item or reference entry with its answer. It records no progress. */
export function ItemScreen({ route: { params } }: ScreenProps<'Item'>): ReactNode {
  const item = resolveSessionItem(useContentIndex(), params.sessionItem);
  return (
    <Screen>
      <BackHeader>
        <BookmarkButton itemId={params.sessionItem.itemId} />
      </BackHeader>
      {item ? <ItemDetail item={item} {...params} /> : <RemovedContent />}
    </Screen>
  );
}
