import type { ReactNode } from 'react';

import type { DrillItem } from '../../core/content/contentItem';
import type { AnswerResult } from '../../core/progress/types';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { ResultBadge } from './ResultBadge';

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
        {result && <ResultBadge result={result} />}
        <AppText role="heading" variant="stem">
          The statement is {drill.answer ? 'true' : 'false'}
        </AppText>
        <AppText>{drill.explanation}</AppText>
      </Card>
      <ReportProblemButton item={drill} />
    </Column>
  );
}
