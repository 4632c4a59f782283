import type { ReactNode } from 'react';

import type { ExamAttempt } from '../../../core/exam/types';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ScreenFooter } from '../../../ui/layout/ScreenBars';
import { Row } from '../../../ui/Stack';
import { useAppNavigation } from '../../navigation';
import { useHasCompactToolbar } from './useHasCompactToolbar';

interface ExamFooterProps {
  attempt: ExamAttempt;
  onOpenQuestion: (questionIndex: number) => void;
  onOpenGrid: () => void;
}

export function ExamFooter({
  attempt: { currentIndex, questions },
  onOpenQuestion,
  onOpenGrid,
}: ExamFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useHasCompactToolbar();
  const lookUpProps = {
    icon: 'book-open-page-variant-outline',
    label: 'Look up',
    onPress: () => navigation.navigate('ReferenceLookup', { domainFilter: 'all' }),
  } as const;
  const isLastQuestion = currentIndex === questions.length - 1;
  return (
    <ScreenFooter>
      <Row>
        <IconButton
          isFilled
          icon="chevron-left"
          label="Previous question"
          isDisabled={currentIndex === 0}
          onPress={() => onOpenQuestion(currentIndex - 1)}
        />
        {isCompact ? (
          <>
            <IconButton
              isFilled
              icon="view-grid-outline"
              label="All questions"
              onPress={onOpenGrid}
            />
            <IconButton isFilled {...lookUpProps} />
          </>
        ) : (
          <Button isFlexible variant="secondary" {...lookUpProps} />
        )}
        <Button
          isFlexible
          label={isLastQuestion ? 'Finish' : 'Next'}
          onPress={isLastQuestion ? onOpenGrid : () => onOpenQuestion(currentIndex + 1)}
        />
      </Row>
    </ScreenFooter>
  );
}
