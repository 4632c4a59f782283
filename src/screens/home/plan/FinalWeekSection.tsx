import type { ReactNode } from 'react';

import { useContentSelector } from '../../../state/hooks';
import { selectMissedItems } from '../../../state/study/studySelectors';
import { SectionHeading } from '../../../ui/layout/Headings';
import { ListCard } from '../../../ui/lists/ListCard';
import { ListRow } from '../../../ui/lists/ListRow';
import { useAppNavigation } from '../../navigation';

export function FinalWeekSection(): ReactNode {
  const navigation = useAppNavigation();
  const missedCount = useContentSelector(selectMissedItems).length;
  return (
    <>
      <SectionHeading title="Final week" />
      <ListCard>
        <ListRow
          icon="timer-outline"
          tone="warning"
          title="Take a mock exam"
          subtitle="Rehearse your timing"
          onPress={() => navigation.navigate('MockExams')}
        />
        {missedCount > 0 && (
          <ListRow
            icon="close-circle-outline"
            tone="error"
            title="Go over your misses"
            subtitle={`${missedCount} to put right`}
            onPress={() => navigation.navigate('MissedItems')}
          />
        )}
      </ListCard>
    </>
  );
}
