import { createHash } from 'node:crypto';

import { OPTION_LETTERS } from '../../../src/core/content/displayedOptions';
import type { ContentPack, Question } from '../../../src/core/content/types';

export const REVIEW_PASSES = ['blind-answer', 'options-only', 'fact-check'] as const;
export type ReviewPass = (typeof REVIEW_PASSES)[number];

const FACT_CHECK_ANSWER = 'correct';

/** One item as a reviewer sees it in one pass. */
export interface ReviewSubject {
  id: string;
  /** Material shared between subjects: the documents of a case study. */
  context: string;
  text: string;
  expectedAnswer: string;
}

function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

/** Identifies a revision of a subject. Editing the reviewed text or the key invalidates its review. */
export function getSubjectHash({ context, text, expectedAnswer }: ReviewSubject): string {
  return computeHash([context, text, expectedAnswer].join('\n'));
}

/** Lists the options in hash order, so that the stored order reveals nothing. */
function buildOptionsSubject({ id, options, correctIndex }: Question): ReviewSubject {
  const sortedOptions = options.toSorted((first, second) =>
    computeHash(id + first).localeCompare(computeHash(id + second)),
  );
  return {
    id,
    context: '',
    text: sortedOptions
      .map((option, index) => `${OPTION_LETTERS.charAt(index)}. ${option}`)
      .join('\n'),
    expectedAnswer: OPTION_LETTERS.charAt(
      sortedOptions.findIndex((option) => option === options[correctIndex]),
    ),
  };
}

function listBlindAnswerSubjects(pack: ContentPack): ReviewSubject[] {
  const questionSubjects = pack.questions.map((question) => {
    const subject = buildOptionsSubject(question);
    const caseStudy = pack.caseStudies.find(({ id }) => id === question.caseStudyId);
    const figureText = question.figure ? `\nFigure: ${JSON.stringify(question.figure)}` : '';
    return {
      ...subject,
      context: caseStudy ? JSON.stringify([caseStudy.scenario, ...caseStudy.exhibits]) : '',
      text: `${question.stem}${figureText}\n${subject.text}`,
    };
  });
  const drillSubjects = pack.drills.map(({ id, statement, answer }) => ({
    id,
    context: '',
    text: `True or false: ${statement}`,
    expectedAnswer: String(answer),
  }));
  return [...questionSubjects, ...drillSubjects];
}

function buildFactCheckSubject<Entry extends { id: string }>(
  entry: Entry,
  fieldNames: (keyof Entry)[],
): ReviewSubject {
  const fields = Object.fromEntries(fieldNames.map((name) => [name, entry[name]]));
  return {
    id: entry.id,
    context: '',
    text: JSON.stringify(fields),
    expectedAnswer: FACT_CHECK_ANSWER,
  };
}

function listFactCheckSubjects({ flashcards, terms, metrics }: ContentPack): ReviewSubject[] {
  return [
    ...flashcards.map((card) => buildFactCheckSubject(card, ['front', 'back', 'backDetail'])),
    ...terms.map((term) =>
      buildFactCheckSubject(term, ['term', 'aliases', 'definition', 'detail', 'figure']),
    ),
    ...metrics.map((metric) =>
      buildFactCheckSubject(metric, [
        'name',
        'aliases',
        'definition',
        'formula',
        'variables',
        'example',
        'exampleEquations',
        'figure',
      ]),
    ),
  ];
}

export function listReviewSubjects(pass: ReviewPass, pack: ContentPack): ReviewSubject[] {
  switch (pass) {
    case 'blind-answer':
      return listBlindAnswerSubjects(pack);
    case 'options-only':
      return pack.questions.map(buildOptionsSubject);
    case 'fact-check':
      return listFactCheckSubjects(pack);
  }
}
