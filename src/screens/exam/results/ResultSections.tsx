import type { ReactNode } from 'react';

import {
  countChangedAnswers,
  scoreDomains,
  scoreQuestions,
  scoreTopics,
} from '../../../core/exam/examResults';
import type { ExamQuestion } from '../../../core/exam/types';
import { formatCount } from '../../../core/format';
import { useContentIndex } from '../../../state/hooks';
import { Card } from '../../../ui/Card';
import { Disclosure } from '../../../ui/controls/Disclosure';
import { ScoreBar } from '../../../ui/indicators/ScoreBar';
import { StatsCard } from '../../../ui/indicators/StatsCard';
import { SectionHeading } from '../../../ui/layout/Headings';

const VISIBLE_TOPIC_COUNT = 5;

interface SectionProps {
  questions: ExamQuestion[];
}

export function DomainScores({ questions }: SectionProps): ReactNode {
  return (
    <>
      <SectionHeading title="By domain" />
      <Card gap="md">
        {scoreDomains(useContentIndex(), questions).map(({ domain, ...score }) => (
          <ScoreBar key={domain.id} label={domain.shortName} tone={domain.id} {...score} />
        ))}
      </Card>
    </>
  );
}

/** Renders nothing for an exam without case studies. */
export function FormatScores({ questions }: SectionProps): ReactNode {
  const caseQuestions = questions.filter(({ isInCaseStudy }) => isInCaseStudy);
  if (caseQuestions.length === 0) return null;
  return (
    <>
      <SectionHeading title="By format" />
      <Card gap="md">
        <ScoreBar
          label="Standalone questions"
          {...scoreQuestions(questions.filter(({ isInCaseStudy }) => !isInCaseStudy))}
        />
        <ScoreBar label="Case studies" {...scoreQuestions(caseQuestions)} />
      </Card>
    </>
  );
}

export function ChangedAnswers({ questions }: SectionProps): ReactNode {
  return (
    <>
      <SectionHeading title="Changed answers" />
      <StatsCard
        stats={[
          { label: 'Wrong to right', value: countChangedAnswers(questions, 'wrong') },
          { label: 'Right to wrong', value: countChangedAnswers(questions, 'right') },
        ]}
      />
    </>
  );
}

export function TopicScores({ questions }: SectionProps): ReactNode {
  const bars = scoreTopics(useContentIndex(), questions).map(({ topic, ...score }) => (
    <ScoreBar key={topic.code} label={topic.title} tone={topic.domainId} {...score} />
  ));
  const hiddenBars = bars.slice(VISIBLE_TOPIC_COUNT);
  return (
    <>
      <SectionHeading title="By topic" caption="Most points lost first" />
      <Card gap="md">
        {bars.slice(0, VISIBLE_TOPIC_COUNT)}
        {hiddenBars.length > 0 && (
          <Disclosure title={formatCount(hiddenBars.length, 'more topic')}>{hiddenBars}</Disclosure>
        )}
      </Card>
    </>
  );
}
