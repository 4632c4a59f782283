import type { ReactNode } from 'react';

import { MS_PER_EXAM_QUESTION } from '../../../core/exam/examFormat';
import {
  countChangedAnswers,
  getMeanMsTaken,
  scoreDomains,
  scoreQuestions,
  scoreTopics,
  splitByFormat,
} from '../../../core/exam/examResults';
import type { ExamQuestion } from '../../../core/exam/types';
import { formatCount, formatDuration, NO_DATA_TEXT } from '../../../core/format';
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
  const { standaloneQuestions, caseQuestions } = splitByFormat(questions);
  if (caseQuestions.length === 0) return null;
  return (
    <>
      <SectionHeading title="By format" />
      <Card gap="md">
        <ScoreBar label="Standalone questions" {...scoreQuestions(standaloneQuestions)} />
        <ScoreBar label="Case studies" {...scoreQuestions(caseQuestions)} />
      </Card>
    </>
  );
}

function formatMeanTime(questions: ExamQuestion[]): string {
  const meanMs = getMeanMsTaken(questions);
  return meanMs === undefined ? NO_DATA_TEXT : formatDuration(meanMs);
}

export function QuestionTimes({ questions }: SectionProps): ReactNode {
  const { standaloneQuestions, caseQuestions } = splitByFormat(questions);
  const longestMs = Math.max(0, ...questions.map(({ msTaken }) => msTaken));
  const stats =
    caseQuestions.length === 0
      ? [
          { label: 'Average', value: formatMeanTime(questions) },
          { label: 'Longest', value: formatDuration(longestMs) },
        ]
      : [
          { label: 'Standalone', value: formatMeanTime(standaloneQuestions) },
          { label: 'In a case study', value: formatMeanTime(caseQuestions) },
        ];
  return (
    <>
      <SectionHeading
        title="Time per question"
        caption={`The exam allows ${formatDuration(MS_PER_EXAM_QUESTION)}`}
      />
      <StatsCard stats={stats} />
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
