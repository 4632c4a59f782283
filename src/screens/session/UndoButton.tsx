import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { undoLastGrade } from '../../state/study/answerThunks';
import { selectLastSession } from '../../state/study/studySelectors';
import { Deferred } from '../../ui/Deferred';
import { TextButton } from '../../ui/TextButton';

/** Renders nothing unless the last answer was a flashcard grade. */
export function UndoButton(): ReactNode {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => Boolean(selectLastSession(state)?.undoRecord));
  if (!canUndo) return null;
  return (
    <Deferred>
      <TextButton
        icon="undo-variant"
        label="Undo last"
        color="secondaryText"
        onPress={() => dispatch(undoLastGrade())}
      />
    </Deferred>
  );
}
