import type { ReactNode } from 'react';

import { canAccess } from '../../../core/access';
import type { ExamQuestion } from '../../../core/exam/types';
import { formatDuration } from '../../../core/format';
import { selectIsPremium } from '../../../state/entitlement/entitlementSlice';
import { useAppSelector, useContentIndex } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Stack';
import { ExplainedQuestion } from '../../question/ExplainedQuestion';
import { LockedContent, RemovedContent } from '../../shared/UnavailableContent';

export function ReviewedQuestion({ examQuestion }: { examQuestion: ExamQuestion }): ReactNode {
  const { itemId, optionOrder, answer, isFlagged, msTaken } = examQuestion;
  const isPremium = useAppSelector(selectIsPremium);
  const question = useContentIndex().itemById.get(itemId);
  if (question?.type !== 'question') return <RemovedContent />;
  if (!canAccess(question, isPremium)) return <LockedContent />;

  const status = (
    <Row canWrap>
      {msTaken > 0 && <Badge icon="timer-outline" label={`${formatDuration(msTaken)} spent`} />}
      {!answer && <Badge tone="error" label="Not answered" />}
      {answer && answer.firstResult !== answer.result && (
        <Badge
          tone="warning"
          icon="swap-horizontal"
          label={`Changed from ${answer.firstResult} to ${answer.result}`}
        />
      )}
      {isFlagged && <Badge tone="warning" icon="flag" label="Flagged" />}
    </Row>
  );
  return (
    <ExplainedQuestion
      status={status}
      question={question}
      optionOrder={optionOrder}
      selectedIndex={answer?.selectedIndex}
    />
  );
}
