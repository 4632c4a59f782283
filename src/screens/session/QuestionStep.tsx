import type { ReactNode } from 'react';

import type { QuestionItem } from '../../core/content/contentItem';
import { findAnswer } from '../../core/session/sessionProgress';
import { useAppDispatch } from '../../state/hooks';
import { showNextItem, submitAnswer } from '../../state/study/answerThunks';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScrollIntoView } from '../../ui/layout/ScreenBody';
import { ExplanationCard } from '../question/ExplanationCard';
import { QuestionView } from '../question/QuestionView';
import { DomainBadge } from '../shared/ItemBadges';
import type { StepProps } from './stepProps';
import { UndoButton } from './UndoButton';

export function QuestionStep({ session, sessionItem, item }: StepProps<QuestionItem>): ReactNode {
  const dispatch = useAppDispatch();
  const answer = findAnswer(session, item.id);
  const questionProps = {
    question: item,
    optionOrder: sessionItem.optionOrder,
    selectedIndex: answer?.selectedIndex,
  };
  return (
    <>
      <QuestionView
        {...questionProps}
        header={<DomainBadge item={item} />}
        isGraded={answer !== undefined}
        onSelect={(optionIndex) => dispatch(submitAnswer(sessionItem, item, optionIndex))}
      >
        <UndoButton />
        {answer && (
          <Deferred>
            <ScrollIntoView>
              <ExplanationCard {...questionProps} />
            </ScrollIntoView>
          </Deferred>
        )}
      </QuestionView>
      {answer && (
        <ScreenFooter>
          <Button label="Next" onPress={() => dispatch(showNextItem(sessionItem, item))} />
        </ScreenFooter>
      )}
    </>
  );
}
