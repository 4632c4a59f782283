import type { ReactNode } from 'react';

import { selectSubmittedExams } from '../../state/exam/examSelectors';
import { useAppSelector } from '../../state/hooks';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { SubmittedExamRow } from './SubmittedExamRow';
import { useAppNavigation } from '../navigation';

const RECENT_EXAM_COUNT = 3;

export function RecentExams(): ReactNode {
  const navigation = useAppNavigation();
  const attempts = useAppSelector(selectSubmittedExams);
  if (attempts.length === 0) return null;
  return (
    <>
      <SectionHeading title="Past mock exams" />
      <ListCard>
        {attempts.slice(0, RECENT_EXAM_COUNT).map((attempt) => (
          <SubmittedExamRow key={attempt.id} attempt={attempt} />
        ))}
        {attempts.length > RECENT_EXAM_COUNT && (
          <ListRow
            title={`All ${attempts.length} attempts`}
            onPress={() => navigation.navigate('ExamHistory')}
          />
        )}
      </ListCard>
    </>
  );
}
