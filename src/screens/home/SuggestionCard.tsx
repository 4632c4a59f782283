import type { ReactNode } from 'react';

import { formatPercent } from '../../core/format';
import { createQuickDraft, QUICK_SESSION_LENGTH } from '../../core/session/sessionDrafts';
import { useContentSelector } from '../../state/hooks';
import { selectDomainStats, selectSuggestedDomain } from '../../state/study/studySelectors';
import { Button } from '../../ui/Button';
import { ProgressRing } from '../../ui/indicators/ProgressRing';
import { useStartSession } from '../shared/useStartSession';
import { AllMasteredCard } from './AllMasteredCard';
import { SuggestionFrame } from './SuggestionFrame';

export function SuggestionCard({ isFeatured }: { isFeatured: boolean }): ReactNode {
  const startSession = useStartSession();
  const suggestion = useContentSelector(selectSuggestedDomain);
  const domainStats = useContentSelector(selectDomainStats);
  if (!suggestion) return <AllMasteredCard isFeatured={isFeatured} />;

  const { domain, itemCount, masteredCount, learningCount } = suggestion;
  const weightText = `${formatPercent(domain.weight, 1)} of the exam`;
  return (
    <SuggestionFrame
      isFeatured={isFeatured}
      title={domain.name}
      description={
        learningCount === 0
          ? `${weightText}, and where you have the most to gain`
          : `${weightText}\n${masteredCount} mastered · ${learningCount} learning`
      }
      indicator={
        <ProgressRing
          size="small"
          tone="featured"
          part={masteredCount}
          total={itemCount}
          value={formatPercent(masteredCount, itemCount)}
          caption="mastered"
        />
      }
    >
      <Button
        variant={isFeatured ? 'featured' : 'secondary'}
        icon="play"
        label={`Quick session · ${QUICK_SESSION_LENGTH} items`}
        onPress={() => startSession((context) => createQuickDraft(context, domainStats))}
      />
    </SuggestionFrame>
  );
}
