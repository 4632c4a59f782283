import type { ContentItem } from '../content/contentItem';
import type { AnswerResult } from '../progress/types';

/** An option index for a question, a verdict for a drill, or the learner's own grade for a card. */
export type ItemResponse = number | boolean | AnswerResult;

export function toAnswerResult(isCorrect: boolean): AnswerResult {
  return isCorrect ? 'right' : 'wrong';
}

export function gradeResponse(item: ContentItem, response: ItemResponse): AnswerResult {
  if (item.type === 'question') return toAnswerResult(response === item.correctIndex);
  if (item.type === 'drill') return toAnswerResult(response === item.answer);
  return toAnswerResult(response === 'right');
}

/** Returns the sentence that a screen reader speaks after an answer. */
export function describeResult(item: ContentItem, result: AnswerResult): string {
  const isRight = result === 'right';
  if (item.type === 'question')
    return isRight
      ? 'Correct.'
      : `Wrong. The best answer is: ${item.options[item.correctIndex] ?? ''}`;
  if (item.type === 'drill')
    return `${isRight ? 'Correct' : 'Wrong'}. The statement is ${String(item.answer)}.`;
  return isRight ? 'Marked as known.' : 'Marked to review again.';
}
