import { canAccess } from '../access';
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

export function getExamRequest({ examFormId, questions }: ExamAttempt): ExamRequest {
  return examFormId === null ? { questionCount: questions.length } : { examFormId };
}
