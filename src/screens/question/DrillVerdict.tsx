import type { ReactNode } from 'react';

import type { DrillItem } from '../../core/content/contentItem';
import type { AnswerResult } from '../../core/progress/types';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { ReportProblemButton } from '../shared/ReportProblemButton';

const RESULT_BADGES = {
  right: { label: 'Correct', tone: 'success', icon: 'check-circle' },
  wrong: { label: 'Wrong', tone: 'error', icon: 'close-circle' },
} as const;

/** `result` is absent when the drill is browsed, not answered. */
export function DrillVerdict({
  drill,
  result,
}: {
  drill: DrillItem;
  result?: AnswerResult;
}): ReactNode {
  return (
    <Column gap="xs">
      <Card>
        {result && <Badge variant="toolbar" {...RESULT_BADGES[result]} />}
        <AppText role="heading" variant="stem">
          The statement is {drill.answer ? 'true' : 'false'}
        </AppText>
        <AppText>{drill.explanation}</AppText>
      </Card>
      <ReportProblemButton item={drill} />
    </Column>
  );
}
