import type { ReactNode } from 'react';

import { sortBy } from '../../core/collections';
import { listPracticeCaseStudies } from '../../core/content/contentIndex';
import type { CaseStudy } from '../../core/content/types';
import { formatCount } from '../../core/format';
import { getItemProgress } from '../../core/progress/progressTable';
import { useAppSelector, useContentIndex } from '../../state/hooks';
import { selectProgress } from '../../state/study/studySelectors';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { Page } from '../shared/Page';
import { useIsLocked } from '../shared/useIsLocked';
import { useOpenContent } from '../shared/useOpenContent';

function CaseStudyRow({ caseStudy }: { caseStudy: CaseStudy }): ReactNode {
  const openContent = useOpenContent();
  const isLocked = useIsLocked(caseStudy);
  const progress = useAppSelector(selectProgress);
  const questions = useContentIndex().questionsByCaseStudyId.get(caseStudy.id) ?? [];
  const results = questions.map(({ id }) => getItemProgress(progress, id)?.lastResult);
  const isComplete = !results.includes(undefined);
  const correctCount = results.filter((result) => result === 'right').length;
  const statusText = isComplete
    ? `${correctCount} of ${questions.length} correct`
    : formatCount(questions.length, 'question');
  return (
    <ListRow
      icon={isComplete ? 'check' : 'file-document-multiple-outline'}
      tone={isComplete ? 'success' : 'primary'}
      title={caseStudy.title}
      subtitle={`${caseStudy.industry} · ${statusText}`}
      isLocked={isLocked}
      onPress={() => openContent({ type: 'caseStudy', caseStudyId: caseStudy.id }, isLocked)}
    />
  );
}

export function CaseStudiesScreen(): ReactNode {
  const practiceCases = listPracticeCaseStudies(useContentIndex().pack);
  return (
    <Page
      title="Case studies"
      description="Read the brief, then find the evidence in the documents. Cases make up 10 to 15% of the real exam."
    >
      <ListCard>
        {sortBy(practiceCases, ({ isPreview }) => (isPreview ? 0 : 1)).map((caseStudy) => (
          <CaseStudyRow key={caseStudy.id} caseStudy={caseStudy} />
        ))}
      </ListCard>
    </Page>
  );
}
