import type { ReactNode } from 'react';

import { SectionHeading, TabTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { useAppNavigation } from '../navigation';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';
import { StudyModeList } from './StudyModeList';

export function StudyScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen hasTabBar>
      <ScreenBody>
        <TabTitle title="Study" />
        <StudyModeList
          domainFilter="all"
          describeMode={(mode) => STUDY_MODE_DETAILS[mode].description}
        />
        <SectionHeading title="Exam practice" />
        <ListCard>
          <ListRow
            icon="timer-outline"
            tone="warning"
            title="Mock exams"
            subtitle="Timed, short or full length"
            onPress={() => navigation.navigate('MockExams')}
          />
          <ListRow
            icon="file-document-multiple-outline"
            tone="warning"
            title="Case studies"
            subtitle="Work from audit documents"
            onPress={() => navigation.navigate('CaseStudies')}
          />
          <ListRow
            icon="calculator-variant-outline"
            tone="warning"
            title="Calculations"
            subtitle="New numbers every time"
            onPress={() => navigation.navigate('Calculations')}
          />
        </ListCard>
      </ScreenBody>
    </Screen>
  );
}
