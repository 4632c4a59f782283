import { useState, type ReactNode } from 'react';

import type { SelfGradedItem } from '../../core/content/contentItem';
import type { AnswerResult } from '../../core/progress/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { revealCard, submitAnswer } from '../../state/study/answerThunks';
import { selectIsItemRevealed } from '../../state/study/studySelectors';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { Row } from '../../ui/Stack';
import { FlipCard } from '../../ui/study/FlipCard';
import { SwipeCard } from '../../ui/study/SwipeCard';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { CardBack, CardFront } from './CardFaces';
import type { StepProps } from './stepProps';

export function CardStep({ session, sessionItem, item }: StepProps<SelfGradedItem>): ReactNode {
  const dispatch = useAppDispatch();
  const isRevealed = useAppSelector((state) => selectIsItemRevealed(state, item.id));
  const [isFlippedToFront, setIsFlippedToFront] = useState(false);

  const showFront = useGuardedHandler(() => setIsFlippedToFront(true));
  const showBack = useGuardedHandler(() => {
    setIsFlippedToFront(false);
    dispatch(revealCard(item));
  });

  function gradeCard(result: AnswerResult): boolean {
    return dispatch(submitAnswer(sessionItem, item, result));
  }

  return (
    <>
      <SwipeCard
        isEnabled={isRevealed}
        remainingCount={session.items.length - session.items.indexOf(sessionItem) - 1}
        onGrade={gradeCard}
      >
        <FlipCard
          front={<CardFront item={item} onFlip={showBack} />}
          back={<CardBack item={item} onFlip={showFront} />}
          isFlipped={isRevealed && !isFlippedToFront}
        />
      </SwipeCard>
      <ScreenFooter>
        {isRevealed ? (
          <Row gap="md">
            <Button
              isFlexible
              variant="warning"
              icon="refresh"
              label="Review again"
              onPress={() => gradeCard('wrong')}
            />
            <Button
              isFlexible
              variant="success"
              icon="check"
              label="Knew it"
              onPress={() => gradeCard('right')}
            />
          </Row>
        ) : (
          <Button label="Show answer" onPress={showBack} />
        )}
      </ScreenFooter>
    </>
  );
}
