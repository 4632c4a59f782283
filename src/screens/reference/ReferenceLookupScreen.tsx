import type { ReactNode } from 'react';

import { isPaused } from '../../core/exam/examClock';
import { selectActiveExam } from '../../state/exam/examSelectors';
import { useAppSelector, useContentIndex } from '../../state/hooks';
import { Screen } from '../../ui/layout/Screen';
import { ExamCountdown } from '../exam/attempt/ExamCountdown';
import type { ScreenProps } from '../navigation';
import { BackHeader } from '../shared/BackHeader';
import { ReferenceBrowser } from './ReferenceBrowser';

/** The reference, pushed over Domain Detail or over a running exam. */
export function ReferenceLookupScreen({ route }: ScreenProps<'ReferenceLookup'>): ReactNode {
  const { domainFilter } = route.params;
  const { domainById } = useContentIndex();
  const exam = useAppSelector(selectActiveExam);
  return (
    <Screen>
      <BackHeader
        title={
          domainFilter === 'all' ? 'Reference' : `Reference · ${domainById[domainFilter].shortName}`
        }
      >
        {exam && !isPaused(exam) && <ExamCountdown attempt={exam} />}
      </BackHeader>
      <ReferenceBrowser domainFilter={domainFilter} />
    </Screen>
  );
}
