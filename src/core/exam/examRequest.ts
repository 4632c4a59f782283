import { canAccess } from '../access';
import { findItems, type ContentIndex } from '../content/contentIndex';
import { SHORT_EXAMS } from './examFormat';
import type { ExamAttempt, ExamRequest } from './types';

export function canAccessExam(request: ExamRequest, isPremium: boolean): boolean {
  const isPreview =
    'questionCount' in request &&
    SHORT_EXAMS.some((exam) => exam.isPreview && request.questionCount <= exam.questionCount);
  return canAccess({ isPreview }, isPremium);
}

export function getExamFormId(request: ExamRequest): string | null {
  return 'examFormId' in request ? request.examFormId : null;
}

/** False once premium has ended, if `questions` holds a locked question. A short exam can hold one too. */
export function canContinueExam(
  contentIndex: ContentIndex,
  { questions }: ExamAttempt,
  isPremium: boolean,
): boolean {
  const itemIds = questions.map(({ itemId }) => itemId);
  return findItems(contentIndex, itemIds).every((item) => canAccess(item, isPremium));
}
