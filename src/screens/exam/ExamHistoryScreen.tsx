import type { ReactNode } from 'react';

import { selectSubmittedExams } from '../../state/exam/examSelectors';
import { useAppSelector } from '../../state/hooks';
import { PageTitle } from '../../ui/layout/Headings';
import { Screen } from '../../ui/layout/Screen';
import { VirtualList } from '../../ui/lists/VirtualList';
import { BackHeader } from '../shared/BackHeader';
import { SubmittedExamRow } from './SubmittedExamRow';

export function ExamHistoryScreen(): ReactNode {
  const attempts = useAppSelector(selectSubmittedExams);
  return (
    <Screen>
      <BackHeader />
      <VirtualList
        header={<PageTitle title="Past mock exams" />}
        rows={attempts}
        getRowKey={({ id }) => id}
        renderRow={(attempt) => <SubmittedExamRow attempt={attempt} />}
      />
    </Screen>
  );
}
