import type { SolutionStep } from '../calculations/types';
import type { Drill, Flashcard, GlossaryTerm, MetricEntry, Question } from './types';

export type FlashcardItem = Flashcard & { type: 'flashcard' };
export type QuestionItem = Question & {
  type: 'question';
  /** Present on a generated calculation problem. */
  solutionSteps?: SolutionStep[];
};
export type DrillItem = Drill & { type: 'drill' };
export type TermItem = GlossaryTerm & { type: 'term' };
export type MetricItem = MetricEntry & { type: 'metric' };

export type ReferenceEntry = TermItem | MetricItem;
/** An item that the learner flips and grades. */
export type SelfGradedItem = FlashcardItem | ReferenceEntry;
export type ContentItem = QuestionItem | DrillItem | SelfGradedItem;

export const ITEM_MODES = ['card', 'mcq', 'tf', 'match'] as const;
export type ItemMode = (typeof ITEM_MODES)[number];

const MODE_BY_ITEM_TYPE = {
  flashcard: 'card',
  question: 'mcq',
  drill: 'tf',
  term: 'match',
  metric: 'card',
} as const;

export function getItemMode(item: ContentItem): ItemMode {
  return MODE_BY_ITEM_TYPE[item.type];
}

export function isReferenceEntry(item: ContentItem): item is ReferenceEntry {
  return item.type === 'term' || item.type === 'metric';
}

/** Mastery counts flashcards, standalone practice questions, drills and matchable terms. */
export function isPracticeItem(item: ContentItem): boolean {
  if (item.type === 'question')
    return item.examFormId === undefined && item.caseStudyId === undefined;
  return item.type === 'term' ? item.matchable : item.type !== 'metric';
}

export function isPracticeCaseQuestion(item: ContentItem): boolean {
  return (
    item.type === 'question' && item.examFormId === undefined && item.caseStudyId !== undefined
  );
}

/** Returns the text that names `item` without revealing its answer. A locked item may show it. */
export function getItemPrompt(item: ContentItem): string {
  switch (item.type) {
    case 'flashcard':
      return item.front;
    case 'question':
      return item.stem;
    case 'drill':
      return item.statement;
    case 'term':
      return item.term;
    case 'metric':
      return item.name;
  }
}
