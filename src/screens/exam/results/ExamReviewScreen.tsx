import { useState, type ReactNode } from 'react';

import {
  isAnsweredCorrectly,
  matchesReviewFilter,
  type ExamReviewFilter,
} from '../../../core/exam/examResults';
import type { ExamQuestion } from '../../../core/exam/types';
import { selectExamAttempt } from '../../../state/exam/examSelectors';
import { useAppSelector } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { EmptyState } from '../../../ui/emptyStates/EmptyState';
import { CardsIllustration } from '../../../ui/emptyStates/illustrations';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenControls, ScreenFooter } from '../../../ui/layout/ScreenBars';
import { ScreenBody } from '../../../ui/layout/ScreenBody';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { Row } from '../../../ui/Stack';
import { QuestionGrid, type GridCell } from '../../../ui/study/QuestionGrid';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { BackHeader } from '../../shared/BackHeader';
import { BookmarkButton } from '../../shared/BookmarkButton';
import { useGuardedHandler } from '../../shared/useGuardedHandler';
import { ReviewedQuestion } from './ReviewedQuestion';

const FILTERS: { value: ExamReviewFilter; title: string }[] = [
  { value: 'all', title: 'All' },
  { value: 'missed', title: 'Missed' },
  { value: 'flagged', title: 'Flagged' },
];

function listReviewCells(
  questions: ExamQuestion[],
  filter: ExamReviewFilter,
): (ExamQuestion & GridCell)[] {
  return questions
    .map((question, questionIndex) => ({
      ...question,
      questionIndex,
      status: isAnsweredCorrectly(question) ? ('correct' as const) : ('missed' as const),
    }))
    .filter((question) => matchesReviewFilter(question, filter));
}

export function ExamReviewScreen({ route }: ScreenProps<'ExamReview'>): ReactNode {
  const navigation = useAppNavigation();
  const questions =
    useAppSelector((state) => selectExamAttempt(state, route.params.attemptId))?.questions ?? [];
  const [filter, setFilter] = useState(route.params.filter);
  const [cellIndex, setCellIndex] = useState(0);
  const [isGridOpen, setIsGridOpen] = useState(false);

  const cells = listReviewCells(questions, filter);
  const cell = cells[cellIndex];
  const isLastCell = cellIndex === cells.length - 1;
  const choices = FILTERS.map(({ value, title }) => ({
    value,
    label: `${title} (${listReviewCells(questions, value).length})`,
  }));

  const handlePrevious = useGuardedHandler(() => setCellIndex(cellIndex - 1));
  const handleNext = useGuardedHandler(() => {
    if (isLastCell) navigation.goBack();
    else setCellIndex(cellIndex + 1);
  });

  function selectFilter(nextFilter: ExamReviewFilter): void {
    setFilter(nextFilter);
    setCellIndex(0);
  }

  function openQuestion(questionIndex: number): void {
    setCellIndex(cells.findIndex((other) => other.questionIndex === questionIndex));
    setIsGridOpen(false);
  }

  return (
    <Screen>
      <BackHeader title={cell ? `Question ${cell.questionIndex + 1}` : 'Review answers'}>
        {cell && <BookmarkButton itemId={cell.itemId} />}
        {cell && (
          <IconButton
            icon="view-grid-outline"
            label="Go to a question"
            onPress={() => setIsGridOpen(true)}
          />
        )}
      </BackHeader>
      <ScreenControls>
        <SegmentedControl
          label="Questions to review"
          choices={choices}
          selectedValue={filter}
          onSelect={selectFilter}
        />
      </ScreenControls>
      {cell ? (
        <>
          <ReviewedQuestion examQuestion={cell} />
          <ScreenFooter>
            <Row>
              <IconButton
                isFilled
                icon="chevron-left"
                label="Previous question"
                isDisabled={cellIndex === 0}
                onPress={handlePrevious}
              />
              <Button isFlexible label={isLastCell ? 'Done' : 'Next'} onPress={handleNext} />
            </Row>
          </ScreenFooter>
        </>
      ) : (
        <ScreenBody>
          <EmptyState
            illustration={
              <CardsIllustration icon={filter === 'flagged' ? 'flag-outline' : 'check'} />
            }
            title="Nothing here"
            message={`No question of this exam was ${filter}.`}
            action={{ label: 'Show all questions', onPress: () => selectFilter('all') }}
          />
        </ScreenBody>
      )}
      {isGridOpen && cell && (
        <BottomSheet title="Go to a question" onDismiss={() => setIsGridOpen(false)}>
          <QuestionGrid cells={cells} currentIndex={cell.questionIndex} onSelect={openQuestion} />
        </BottomSheet>
      )}
    </Screen>
  );
}
