import type { ReactNode } from 'react';

import type { QuestionItem } from '../../core/content/contentItem';
import { listDisplayedOptions } from '../../core/content/displayedOptions';
import { gradeResponse } from '../../core/session/grading';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/controls/Disclosure';
import { Divider } from '../../ui/Divider';
import { Column } from '../../ui/Stack';
import { RelatedEntries } from '../shared/RelatedEntries';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { ResultBadge } from './ResultBadge';

export interface ExplanationCardProps {
  question: QuestionItem;
  optionOrder: number[] | undefined;
  selectedIndex: number | undefined;
}

export function ExplanationCard({
  question,
  optionOrder,
  selectedIndex,
}: ExplanationCardProps): ReactNode {
  // The correct and the selected option show their rationales in their own rows.
  const otherOptions = listDisplayedOptions(question, optionOrder).filter(
    ({ index, isCorrect }) => !isCorrect && index !== selectedIndex,
  );
  return (
    <Column gap="xs">
      <Card>
        {selectedIndex !== undefined && (
          <ResultBadge result={gradeResponse(question, selectedIndex)} />
        )}
        <AppText role="heading" variant="heading">
          {question.solutionSteps ? 'Worked solution' : 'The best answer, explained'}
        </AppText>
        <AppText>{question.explanation}</AppText>
        {question.solutionSteps?.map(({ description, equation }, index) => (
          <Column key={index}>
            <AppText variant="secondary" color="secondaryText">
              {index + 1}. {description}
            </AppText>
            <AppText variant="formula">{equation}</AppText>
          </Column>
        ))}
        <RelatedEntries entryIds={question.relatedEntryIds} />
        <Divider />
        <Disclosure title="Why not the others?">
          {otherOptions.map(({ letter, text, rationale }) => (
            <Column key={letter}>
              <AppText variant="label">
                {letter}. {text}
              </AppText>
              <AppText variant="secondary" color="secondaryText">
                {rationale}
              </AppText>
            </Column>
          ))}
        </Disclosure>
      </Card>
      <ReportProblemButton item={question} />
    </Column>
  );
}
