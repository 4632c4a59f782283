import type { ReactNode } from 'react';

import { formatShortDay } from '../../core/calendar';
import { useAppSelector } from '../../state/hooks';
import { selectWeekTotals } from '../../state/progressSelectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { PercentBarChart, type PercentBar } from '../../ui/indicators/PercentBarChart';

const CHART_TITLE = 'Accuracy by week';

export function WeeklyTrendCard(): ReactNode {
  const bars = useAppSelector(selectWeekTotals).map(
    ({ weekStart, correctCount, answerCount }): PercentBar => ({
      label: formatShortDay(weekStart),
      tone: 'primary',
      part: correctCount,
      total: answerCount,
    }),
  );
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {CHART_TITLE}
      </AppText>
      <PercentBarChart title={CHART_TITLE} bars={bars} />
      <AppText variant="caption" color="secondaryText">
        Every answer counts here, repeats included. Weeks start on Sunday.
      </AppText>
    </Card>
  );
}
