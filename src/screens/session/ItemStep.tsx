import type { ReactNode } from 'react';

import { resolveSessionItem } from '../../core/session/sessionItems';
import { useContentIndex } from '../../state/hooks';
import { StepStack, type Step } from '../../ui/layout/StepStack';
import { BookmarkButton } from '../shared/BookmarkButton';
import { getStepKey } from '../shared/stepKey';
import { usePromptAnnouncement } from '../shared/usePromptAnnouncement';
import { CardStep } from './CardStep';
import { DrillStep } from './DrillStep';
import { QuestionStep } from './QuestionStep';
import { SessionHeader } from './SessionHeader';
import type { StepProps } from './stepProps';

function ItemContent({ item, ...stepProps }: StepProps): ReactNode {
  if (item.type === 'question') return <QuestionStep item={item} {...stepProps} />;
  if (item.type === 'drill') return <DrillStep item={item} {...stepProps} />;
  return <CardStep item={item} {...stepProps} />;
}

function createStep(stepProps: StepProps): Step {
  return { key: getStepKey(stepProps.item), content: <ItemContent {...stepProps} /> };
}

/** Shows one item in its own format, under the session's header. */
export function ItemStep({ session, sessionItem, item }: StepProps): ReactNode {
  const contentIndex = useContentIndex();
  usePromptAnnouncement(item);
  const itemIndex = session.items.indexOf(sessionItem);
  const nextSessionItem = session.items[itemIndex + 1];
  const nextItem = nextSessionItem && resolveSessionItem(contentIndex, nextSessionItem);
  return (
    <>
      <SessionHeader position={itemIndex + 1} total={session.items.length}>
        <BookmarkButton itemId={sessionItem.itemId} />
      </SessionHeader>
      <StepStack
        current={createStep({ session, sessionItem, item })}
        next={nextItem && createStep({ session, sessionItem: nextSessionItem, item: nextItem })}
      />
    </>
  );
}
