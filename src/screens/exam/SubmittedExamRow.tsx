import type { ReactNode } from 'react';

import { scoreQuestions } from '../../core/exam/examResults';
import type { ExamAttempt } from '../../core/exam/types';
import { formatDate, formatPercent } from '../../core/format';
import { useContentIndex } from '../../state/hooks';
import { ListRow } from '../../ui/lists/ListRow';
import { useAppNavigation } from '../navigation';
import { getExamTitle } from './examTitle';

export function SubmittedExamRow({ attempt }: { attempt: ExamAttempt }): ReactNode {
  const navigation = useAppNavigation();
  const title = getExamTitle(useContentIndex(), attempt.examFormId);
  const { correctCount, totalCount } = scoreQuestions(attempt.questions);
  return (
    <ListRow
      title={attempt.isRetake ? `${title} · Retake` : title}
      subtitle={`${formatDate(new Date(attempt.startedAt))} · ${correctCount} of ${totalCount} correct`}
      value={formatPercent(correctCount, totalCount)}
      onPress={() => navigation.navigate('Exam', { attemptId: attempt.id })}
    />
  );
}
