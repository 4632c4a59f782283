import type { ContentItem } from '../../core/content/contentItem';

/** The questions of a case study share a key, so that its exhibits keep their scroll positions. */
export function getStepKey(item: ContentItem): string {
  return item.type === 'question' ? (item.caseStudyId ?? item.id) : item.id;
}
