import type { ReactNode } from 'react';

import type { QuestionItem } from '../../core/content/contentItem';
import { listDisplayedOptions, type DisplayedOption } from '../../core/content/displayedOptions';
import { Column } from '../../ui/Stack';
import { OptionRow, type OptionStatus } from '../../ui/study/OptionRow';

/** Every index refers to `question.options`, not to the display order. */
export interface QuestionOptionsProps {
  question: QuestionItem;
  optionOrder: number[] | undefined;
  selectedIndex: number | undefined;
  /** Locks the options, and marks the correct one and a wrong selection. */
  isGraded: boolean;
  struckIndexes?: number[];
  onSelect?: (optionIndex: number) => void;
  onToggleStrike?: (optionIndex: number) => void;
}

export function QuestionOptions({
  question,
  optionOrder,
  selectedIndex,
  isGraded,
  struckIndexes,
  onSelect,
  onToggleStrike,
}: QuestionOptionsProps): ReactNode {
  function getStatus({ index, isCorrect }: DisplayedOption): OptionStatus {
    if (isGraded && isCorrect) return 'correct';
    if (isGraded) return index === selectedIndex ? 'wrong' : 'unselected';
    if (index === selectedIndex) return 'selected';
    return struckIndexes?.includes(index) ? 'struck' : 'open';
  }

  function getNote({
    index,
    isCorrect,
    rationale,
  }: DisplayedOption): { title: string; text: string } | undefined {
    if (!isGraded) return undefined;
    if (index === selectedIndex)
      return { title: isCorrect ? 'Correct.' : 'Your answer.', text: rationale };
    return isCorrect ? { title: 'Best answer.', text: rationale } : undefined;
  }

  return (
    <Column gap="sm">
      {listDisplayedOptions(question, optionOrder).map((option) => (
        <OptionRow
          key={option.letter}
          letter={option.letter}
          text={option.text}
          status={getStatus(option)}
          note={getNote(option)}
          optionIndex={option.index}
          onSelect={isGraded ? undefined : onSelect}
          onToggleStrike={onToggleStrike}
        />
      ))}
    </Column>
  );
}
