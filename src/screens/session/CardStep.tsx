import { useState, type ReactNode } from 'react';

import { describeCardBack, getCardFaces } from '../../core/content/cardFaces';
import type { SelfGradedItem } from '../../core/content/contentItem';
import type { AnswerResult } from '../../core/progress/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { revealCard, submitAnswer } from '../../state/study/answerThunks';
import { selectIsCardRevealed } from '../../state/study/sessionViewSlice';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { Row } from '../../ui/Stack';
import { CardAnswer, CardHeadline } from '../../ui/study/CardText';
import { FlipCard } from '../../ui/study/FlipCard';
import { SwipeCard } from '../../ui/study/SwipeCard';
import { TextButton } from '../../ui/TextButton';
import { DomainBadge, TopicBadge } from '../shared/ItemBadges';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { useGuardedHandler } from '../shared/useGuardedHandler';
import { CardFace } from './CardFace';
import type { StepProps } from './stepProps';

const ENTRY_QUESTION = 'What does this mean?';

export function CardStep({ session, sessionItem, item }: StepProps<SelfGradedItem>): ReactNode {
  const dispatch = useAppDispatch();
  const isRevealed = useAppSelector(selectIsCardRevealed);
  const [isFlipped, setIsFlipped] = useState(isRevealed);
  const faces = getCardFaces(item);
  const isEntry = item.type !== 'flashcard';

  const showFront = useGuardedHandler(() => setIsFlipped(false));
  const showBack = useGuardedHandler(() => {
    setIsFlipped(true);
    dispatch(revealCard(item));
  });

  function gradeCard(result: AnswerResult): boolean {
    return dispatch(submitAnswer(sessionItem, item, result));
  }

  const flipButton = <TextButton label="Tap to flip" color="secondaryText" onPress={showBack} />;
  const front = (
    <CardFace
      label={`Card front: ${isEntry ? `${ENTRY_QUESTION} ` : ''}${faces.front}`}
      badge={<DomainBadge item={item} />}
      accessory={flipButton}
      onFlip={showBack}
    >
      {isEntry && <AppText color="secondaryText">{ENTRY_QUESTION}</AppText>}
      <CardHeadline text={faces.front} />
    </CardFace>
  );
  const back = (
    <CardFace
      label={`Card back: ${faces.front} ${describeCardBack(faces)}`}
      badge={<TopicBadge item={item} />}
      accessory={<ReportProblemButton isCompact item={item} />}
      onFlip={showFront}
    >
      <CardAnswer faces={faces} />
    </CardFace>
  );

  return (
    <>
      <SwipeCard
        isEnabled={isRevealed}
        remainingCount={session.items.length - session.answers.length - 1}
        onGrade={gradeCard}
      >
        <FlipCard front={front} back={back} isFlipped={isFlipped} />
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
