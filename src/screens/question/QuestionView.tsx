import type { ReactNode } from 'react';

import { findCaseStudy } from '../../core/content/contentIndex';
import type { QuestionItem } from '../../core/content/contentItem';
import { useContentIndex } from '../../state/hooks';
import { CaseStudyTabs } from '../../ui/caseStudy/CaseStudyTabs';
import { FigureView } from '../../ui/figures/FigureView';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { QuestionStem } from '../../ui/study/QuestionStem';
import { QuestionOptions, type QuestionOptionsProps } from './QuestionOptions';

interface QuestionViewProps extends QuestionOptionsProps {
  /** Shown above the stem. */
  header?: ReactNode;
  /** Shown under the options. */
  children?: ReactNode;
}

function useIsFirstOfCaseStudy(question: QuestionItem): boolean {
  return useContentIndex().questionsByCaseStudyId.get(question.caseStudyId)?.[0] === question;
}

/** A question with its figure and, in a case study, its exhibits. Practice, browsing and exams share it. */
export function QuestionView({ header, children, ...optionsProps }: QuestionViewProps): ReactNode {
  const { question, isGraded, selectedIndex } = optionsProps;
  const caseStudy = findCaseStudy(useContentIndex(), question);
  const startsWithBrief =
    useIsFirstOfCaseStudy(question) && !isGraded && selectedIndex === undefined;
  const body = (
    <ScreenBody key={question.id}>
      {header}
      <QuestionStem stem={question.stem} />
      {question.figure && <FigureView figure={question.figure} tone={question.domainId} />}
      <QuestionOptions {...optionsProps} />
      {children}
    </ScreenBody>
  );
  if (!caseStudy) return body;
  return (
    <CaseStudyTabs
      key={caseStudy.id}
      caseStudy={caseStudy}
      questionId={question.id}
      initialTab={startsWithBrief ? 'brief' : 'question'}
    >
      {body}
    </CaseStudyTabs>
  );
}
