import { FULL_EXAM_QUESTION_COUNT, FULL_EXAM_TIME_LIMIT_MS } from '../../core/exam/examFormat';
import { MINUTE_MS } from '../../core/time';
import type { TextDocument } from './textDocument';

export const ABOUT_EXAM: TextDocument = {
  title: 'About the exam',
  notice:
    'As of January 2027, from secondary sources. Verify the format and rules with ASQ, the certifying body, before your exam.',
  sections: [
    {
      heading: 'Body of knowledge',
      text: 'The five domains and their weights match the ASQ Certified Quality Auditor exam, in the revision that applies from the April 2026 testing window. The topics within each domain are our own.',
    },
    {
      heading: 'Format',
      text: `${FULL_EXAM_QUESTION_COUNT} questions with four options each, in ${FULL_EXAM_TIME_LIMIT_MS / MINUTE_MS} minutes. 150 are scored, and you are not told which. There is no penalty for guessing. The mock exams here score every question.`,
    },
    {
      heading: 'Scored questions by domain',
      text: 'Auditing Fundamentals: 37\nAudit Process: 45\nAuditor Competencies: 30\nAudit Program Management and Business Applications: 23\nQuality Tools and Techniques: 15',
    },
    {
      heading: 'Case studies',
      text: '10 to 15% of the questions belong to case studies: a scenario with audit documents to read.',
    },
    {
      heading: 'Open book',
      text: 'You may bring bound reference material. Collections of questions and phones are not allowed, so this app stays outside. Practice finding things in the books that you will bring.',
    },
    {
      heading: 'Scoring',
      text: 'The result is a scaled score, not a percentage. That is why this app shows no pass mark.',
    },
  ],
};
