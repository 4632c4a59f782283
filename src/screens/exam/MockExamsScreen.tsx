import type { ReactNode } from 'react';

import { getTimeLimitMs, SHORT_EXAMS } from '../../core/exam/examFormat';
import { canAccessExam } from '../../core/exam/examRequest';
import { countExamQuestions } from '../../core/exam/examSelection';
import type { ExamRequest } from '../../core/exam/types';
import { formatCount, formatMinutes } from '../../core/format';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { selectActiveExam } from '../../state/exam/examSelectors';
import { useAppSelector, useContentIndex } from '../../state/hooks';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { useAppNavigation } from '../navigation';
import { Page } from '../shared/Page';
import { useOpenContent } from '../shared/useOpenContent';
import { ActiveExamRow } from './ActiveExamRow';
import { getExamTitle } from './examTitle';
import { RecentExams } from './RecentExams';

function ExamRow({ request }: { request: ExamRequest }): ReactNode {
  const contentIndex = useContentIndex();
  const openContent = useOpenContent();
  const isLocked = !canAccessExam(request, useAppSelector(selectIsPremium));
  const questionCount = countExamQuestions(contentIndex, request);
  const countText = formatCount(questionCount, 'question');
  const timeText = formatMinutes(getTimeLimitMs(questionCount));
  const rowProps = { isLocked, onPress: () => openContent({ type: 'exam', request }, isLocked) };
  return 'examFormId' in request ? (
    <ListRow
      icon="clipboard-text-clock-outline"
      tone="warning"
      title={getExamTitle(contentIndex, request.examFormId)}
      subtitle={`${countText} · ${timeText}`}
      {...rowProps}
    />
  ) : (
    <ListRow icon="timer-outline" title={countText} subtitle={timeText} {...rowProps} />
  );
}

export function MockExamsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { examForms } = useContentIndex().pack;
  const activeExam = useAppSelector(selectActiveExam);
  return (
    <Page title="Mock exams">
      <ListCard>{activeExam && <ActiveExamRow attempt={activeExam} />}</ListCard>
      <SectionHeading title="Short" caption="Practice questions, unseen first" />
      <ListCard>
        {SHORT_EXAMS.map(({ questionCount }) => (
          <ExamRow key={questionCount} request={{ questionCount }} />
        ))}
      </ListCard>
      <SectionHeading title="Full length" caption="New questions, with case studies" />
      <ListCard>
        {examForms.map(({ id }) => (
          <ExamRow key={id} request={{ examFormId: id }} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="information-outline"
          title="About the exam"
          subtitle="Format and open-book rules"
          onPress={() => navigation.navigate('Document', { documentName: 'aboutExam' })}
        />
      </ListCard>
      <RecentExams />
    </Page>
  );
}
