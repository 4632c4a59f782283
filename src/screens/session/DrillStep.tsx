import type { ReactNode } from 'react';

import type { DrillItem } from '../../core/content/contentItem';
import { findAnswer } from '../../core/session/sessionProgress';
import { useAppDispatch } from '../../state/hooks';
import { showNextItem, submitAnswer } from '../../state/study/answerThunks';
import { Button } from '../../ui/Button';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScreenBody, ScrollIntoView } from '../../ui/layout/ScreenBody';
import { Row } from '../../ui/Stack';
import { DrillStatement } from '../question/DrillStatement';
import { DrillVerdict } from '../question/DrillVerdict';
import type { StepProps } from './stepProps';
import { UndoButton } from './UndoButton';

export function DrillStep({ session, sessionItem, item }: StepProps<DrillItem>): ReactNode {
  const dispatch = useAppDispatch();
  const answer = findAnswer(session, item.id);
  return (
    <>
      <ScreenBody>
        <DrillStatement drill={item} />
        <UndoButton />
        {answer && (
          <ScrollIntoView>
            <DrillVerdict drill={item} result={answer.result} />
          </ScrollIntoView>
        )}
      </ScreenBody>
      <ScreenFooter>
        {answer ? (
          <Button label="Next" onPress={() => dispatch(showNextItem(sessionItem, item))} />
        ) : (
          <Row gap="md">
            <Button
              isFlexible
              label="True"
              onPress={() => dispatch(submitAnswer(sessionItem, item, true))}
            />
            <Button
              isFlexible
              label="False"
              onPress={() => dispatch(submitAnswer(sessionItem, item, false))}
            />
          </Row>
        )}
      </ScreenFooter>
    </>
  );
}
