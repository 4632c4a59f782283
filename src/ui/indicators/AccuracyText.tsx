import type { ReactNode } from 'react';

import { formatPercent } from '../../core/format';
import type { ItemStats } from '../../core/progress/stats';
import { AppText } from '../AppText';

/** Returns the accuracy as part of an accessible name. */
export function describeAccuracy({ correctCount, answerCount }: ItemStats): string {
  if (answerCount === 0) return 'no answers yet';
  return `${formatPercent(correctCount, answerCount)} accuracy`;
}

export function AccuracyText({ stats }: { stats: ItemStats }): ReactNode {
  return (
    <AppText variant="heading" color={stats.answerCount === 0 ? 'secondaryText' : 'text'}>
      {formatPercent(stats.correctCount, stats.answerCount)}
    </AppText>
  );
}
