import type { ReactNode } from 'react';

import { formatCount, formatPercent } from '../../core/format';
import { useAppSelector, useContentSelector } from '../../state/hooks';
import { selectRemainingStudyDayCount, selectWorkload } from '../../state/plan/planSelectors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { describeForecast, formatDailyMinutes } from './forecastText';
import { useChangeAnnouncement } from './useChangeAnnouncement';

interface ForecastCardProps {
  dailyMinutes: number;
  onSelectMinutes: (dailyMinutes: number) => void;
}

export function ForecastCard({ dailyMinutes, onSelectMinutes }: ForecastCardProps): ReactNode {
  const workload = useContentSelector(selectWorkload);
  const studyDayCount = useAppSelector(selectRemainingStudyDayCount);
  const { itemCount, lockedCount } = workload;
  const { summary, advice, seenCount, suggestedMinutes } = describeForecast(
    workload,
    dailyMinutes,
    studyDayCount,
  );
  useChangeAnnouncement(summary);
  const freeShareText =
    lockedCount > 0
      ? `, and ${formatPercent(itemCount - lockedCount, itemCount)} of them are free`
      : '';
  return (
    <Card>
      <AppText variant="heading">{summary}</AppText>
      {seenCount !== undefined && (
        <ProgressBar
          part={seenCount}
          total={itemCount}
          tone={seenCount === itemCount ? 'success' : 'primary'}
        />
      )}
      {advice !== undefined && <AppText variant="secondary">{advice}</AppText>}
      <AppText variant="caption" color="secondaryText">
        The bank has {formatCount(itemCount, 'item')}
        {freeShareText}. This estimate assumes that you study every day, allows for reviewing
        misses, and adjusts to your speed and accuracy.
      </AppText>
      {suggestedMinutes !== undefined && (
        <Button
          variant="secondary"
          label={`Switch to ${formatDailyMinutes(suggestedMinutes)}`}
          onPress={() => onSelectMinutes(suggestedMinutes)}
        />
      )}
    </Card>
  );
}
