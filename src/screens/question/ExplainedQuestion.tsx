import type { ReactNode } from 'react';

import { TopicBadge } from '../shared/ItemBadges';
import { ExplanationCard, type ExplanationCardProps } from './ExplanationCard';
import { QuestionView } from './QuestionView';

/** A read-only question with its key and explanation. `status` appears above the stem. */
export function ExplainedQuestion({
  status,
  ...questionProps
}: ExplanationCardProps & { status?: ReactNode }): ReactNode {
  const header = (
    <>
      <TopicBadge item={questionProps.question} />
      {status}
    </>
  );
  return (
    <QuestionView isGraded header={header} {...questionProps}>
      <ExplanationCard {...questionProps} />
    </QuestionView>
  );
}
