import type { ReactNode } from 'react';

import { useContentSelector } from '../../state/hooks';
import { selectDomainStats } from '../../state/study/studySelectors';
import { SectionHeading, TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { ListCard } from '../../ui/lists/ListCard';
import { DomainRow } from './DomainRow';
import { ResumeCard } from './ResumeCard';
import { SessionShortcuts } from './SessionShortcuts';
import { SuggestionCard } from './SuggestionCard';

export function HomeScreen(): ReactNode {
  const domainStats = useContentSelector(selectDomainStats);
  return (
    <Screen hasTabBar>
      <ScreenBody>
        <TabTitle title="Today" />
        <SuggestionCard />
        <SessionShortcuts />
        <ResumeCard />
        <SectionHeading title="Exam domains" caption="Accuracy" />
        <ListCard>
          {domainStats.map((stats) => (
            <DomainRow key={stats.domain.id} stats={stats} />
          ))}
        </ListCard>
      </ScreenBody>
    </Screen>
  );
}
