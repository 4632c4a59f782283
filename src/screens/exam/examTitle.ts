import type { ContentIndex } from '../../core/content/contentIndex';

export function getExamTitle({ pack }: ContentIndex, examFormId: string | null): string {
  if (examFormId === null) return 'Short mock exam';
  return pack.examForms.find(({ id }) => id === examFormId)?.title ?? 'Full mock exam';
}
