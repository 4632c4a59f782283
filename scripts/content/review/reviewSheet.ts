import { z } from 'zod';

import { COGNITIVE_LEVELS } from '../../../src/core/content/types';
import type { ReviewResult } from './reviewLog';
import { getSubjectHash, type ReviewSubject } from './reviewSubjects';

/** Formats the copy that a reviewer receives. It holds no keys, and hashes instead of ids. */
export function formatReviewSheet(subjects: ReviewSubject[]): string {
  return subjects
    .map((subject, index) => {
      const isNewContext =
        subject.context !== '' && subject.context !== subjects[index - 1]?.context;
      const heading = isNewContext ? `CASE STUDY\n${subject.context}\n\n` : '';
      return `${heading}[${getSubjectHash(subject)}]\n${subject.text}\n`;
    })
    .join('\n');
}

/** Scores a line of the form `HASH ANSWER [COGNITIVE_LEVEL] [| FLAG]`. */
export function scoreAnswerLine(
  line: string,
  subjectsByHash: Map<string, ReviewSubject>,
): ReviewResult {
  const [fields = '', note] = line.split('|').map((part) => part.trim());
  const [hash = '', answer, level] = fields.split(/\s+/);
  const subject = subjectsByHash.get(hash);
  if (!subject) throw new Error(`hash must match a current item, received "${hash}"`);
  const outcomeOfEqualAnswer = note ? 'flagged' : 'agreed';
  return {
    id: subject.id,
    hash,
    outcome: answer === subject.expectedAnswer ? outcomeOfEqualAnswer : 'disagreed',
    level: z.enum(COGNITIVE_LEVELS).optional().parse(level),
    note,
  };
}
