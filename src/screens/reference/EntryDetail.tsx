import type { ReactNode } from 'react';

import { findCalculationType } from '../../core/calculations/calculationEntries';
import { getItemPrompt, type ReferenceEntry } from '../../core/content/contentItem';
import { selectIsExamClockRunning } from '../../state/exam/examSelectors';
import { useAppSelector } from '../../state/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureView } from '../../ui/figures/FigureView';
import { FormulaCard } from '../../ui/FormulaCard';
import { PageTitle, SectionHeading } from '../../ui/layout/Headings';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { DomainBadge } from '../shared/ItemBadges';
import { RelatedEntries } from '../shared/RelatedEntries';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { useOpenContent } from '../shared/useOpenContent';
import { MetricDetails } from './MetricDetails';

export function EntryDetail({ entry }: { entry: ReferenceEntry }): ReactNode {
  const openContent = useOpenContent();
  const isExamClockRunning = useAppSelector(selectIsExamClockRunning);
  const calculationType = findCalculationType(entry.id);
  return (
    <>
      <ScreenBody>
        <DomainBadge item={entry} />
        <PageTitle title={getItemPrompt(entry)} />
        <AppText variant="lead">{entry.definition}</AppText>
        {entry.aliases.length > 0 && (
          <AppText variant="secondary" color="secondaryText">
            Also: {entry.aliases.join(', ')}
          </AppText>
        )}
        {entry.type === 'metric' && <FormulaCard formula={entry.formula} />}
        {entry.figure && <FigureView figure={entry.figure} tone={entry.domainId} />}
        {entry.type === 'metric' && <MetricDetails metric={entry} />}
        {entry.type === 'term' && entry.detail !== undefined && (
          <Card>
            <AppText role="heading" variant="label">
              In practice
            </AppText>
            <AppText>{entry.detail}</AppText>
          </Card>
        )}
        {entry.related.length > 0 && <SectionHeading title="Related" />}
        <RelatedEntries entryIds={entry.related} />
        <ReportProblemButton item={entry} />
      </ScreenBody>
      {calculationType && !isExamClockRunning && (
        <ScreenFooter>
          <Button
            variant="secondary"
            label="Practice with new numbers"
            onPress={() => openContent({ type: 'calculation', calculationType }, false)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
