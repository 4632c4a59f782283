import type { ReactNode } from 'react';

import { createQuickDraft } from '../../core/session/sessionDrafts';
import { useAppSelector } from '../../state/hooks';
import { selectHasAnswers } from '../../state/study/studySelectors';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { ChartIllustration } from '../../ui/emptyStates/illustrations';
import { TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { RecentExams } from '../exam/RecentExams';
import { useStartSession } from '../shared/useStartSession';
import { ProgressLinks } from './ProgressLinks';
import { ProgressOverview } from './ProgressOverview';

export function ProgressScreen(): ReactNode {
  const startSession = useStartSession();
  const hasAnswers = useAppSelector(selectHasAnswers);
  return (
    <Screen hasTabBar>
      <ScreenBody>
        <TabTitle title="Progress" />
        {hasAnswers ? (
          <ProgressOverview />
        ) : (
          <EmptyState
            illustration={<ChartIllustration />}
            title="Answer your first question to see progress"
            message="Your accuracy in each of the five domains will show here."
            action={{
              label: 'Start a quick session',
              onPress: () => startSession(createQuickDraft),
            }}
          />
        )}
        <ProgressLinks />
        <RecentExams />
      </ScreenBody>
    </Screen>
  );
}
