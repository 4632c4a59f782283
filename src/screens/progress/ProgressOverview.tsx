import type { ReactNode } from 'react';
import { sum } from 'simple-statistics';

import { useContentSelector } from '../../state/hooks';
import { selectDomainStats, selectDueItems } from '../../state/study/studySelectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { PercentBarChart } from '../../ui/indicators/PercentBarChart';
import { StatsCard } from '../../ui/indicators/StatsCard';

const CHART_TITLE = 'Accuracy by domain';

export function ProgressOverview(): ReactNode {
  const domainStats = useContentSelector(selectDomainStats);
  const dueCount = useContentSelector(selectDueItems).length;
  const masteredCount = sum(domainStats.map((stats) => stats.masteredCount));
  const learningCount = sum(domainStats.map((stats) => stats.learningCount));
  const bars = domainStats.map(({ domain, correctCount, answerCount }) => ({
    label: domain.shortName,
    tone: domain.id,
    part: correctCount,
    total: answerCount,
  }));
  return (
    <>
      <StatsCard
        stats={[
          { label: 'Seen', value: learningCount + masteredCount },
          { label: 'Learning', value: learningCount },
          { label: 'Mastered', value: masteredCount },
          { label: 'Due', value: dueCount },
        ]}
      />
      {dueCount > 0 && (
        <AppText variant="caption" color="secondaryText" align="center">
          Misses and new items come first. Review has the rest.
        </AppText>
      )}
      <Card>
        <AppText role="heading" variant="heading">
          {CHART_TITLE}
        </AppText>
        <PercentBarChart title={CHART_TITLE} bars={bars} />
      </Card>
    </>
  );
}
