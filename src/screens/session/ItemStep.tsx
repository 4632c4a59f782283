import type { ReactNode } from 'react';

import { BookmarkButton } from '../shared/BookmarkButton';
import { usePromptAnnouncement } from '../shared/usePromptAnnouncement';
import { CardStep } from './CardStep';
import { DrillStep } from './DrillStep';
import { QuestionStep } from './QuestionStep';
import { SessionHeader } from './SessionHeader';
import type { StepProps } from './stepProps';

function ItemContent({ item, ...stepProps }: StepProps): ReactNode {
  if (item.type === 'question') return <QuestionStep item={item} {...stepProps} />;
  if (item.type === 'drill') return <DrillStep key={item.id} item={item} {...stepProps} />;
  return <CardStep key={item.id} item={item} {...stepProps} />;
}

/** Shows one item in its own format, under the session's header. */
export function ItemStep(stepProps: StepProps): ReactNode {
  const { session, sessionItem } = stepProps;
  usePromptAnnouncement(stepProps.item);
  return (
    <>
      <SessionHeader position={session.items.indexOf(sessionItem) + 1} total={session.items.length}>
        <BookmarkButton itemId={sessionItem.itemId} />
      </SessionHeader>

      <ItemContent {...stepProps} />
    </>
  );
}
