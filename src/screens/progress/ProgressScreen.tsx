import type { ReactNode } from 'react';

import { createQuickDraft } from '../../core/session/sessionDrafts';
import { useAppSelector } from '../../state/hooks';
import { selectHasAnswers } from '../../state/study/studySelectors';
import { EmptyState } from '../../ui/emptyStates/EmptyState';
import { ChartIllustration } from '../../ui/emptyStates/illustrations';
import { SectionHeading, TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { RecentExams } from '../exam/RecentExams';
import { useStartSession } from '../shared/useStartSession';
import { ProgressLinks } from './ProgressLinks';
import { ProgressOverview } from './ProgressOverview';
import { ReadinessCard } from './ReadinessCard';
import { StudyDaysCard } from './StudyDaysCard';
import { WeakestTopics } from './WeakestTopics';
import { WeeklyTrendCard } from './WeeklyTrendCard';

export function ProgressScreen(): ReactNode {
  const startSession = useStartSession();
  const hasAnswers = useAppSelector(selectHasAnswers);
  return (
    <Screen hasTabBar>
      <ScreenBody>
        <TabTitle title="Progress" />
        {hasAnswers ? (
          <>
            <ReadinessCard />
            <ProgressOverview />
            <WeakestTopics />
          </>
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
        {hasAnswers && (
          <>
            <SectionHeading title="Over time" />
            <StudyDaysCard />
            <WeeklyTrendCard />
          </>
        )}
        <RecentExams />
      </ScreenBody>
    </Screen>
  );
}
