/** A reference model of flashcard study. It imports nothing from the app. */
interface StudyModel {
  /** Every answer that counts, oldest first. */
  answers: ModelAnswer[];
  /** The unanswered cards of the current session, in order. */
  remainingCardIds: string[];
  canUndo: boolean;
}

export interface ModelAnswer {
  cardId: string;
  result: 'right' | 'wrong';
}

export type Command =
  | { type: 'startSession'; cardIds: string[] }
  | { type: 'answer'; result: ModelAnswer['result'] }
  | { type: 'import'; answers: ModelAnswer[] }
  | { type: 'undo' | 'reset' | 'relaunch' | 'background' | 'wait' };

export const EMPTY_MODEL: StudyModel = { answers: [], remainingCardIds: [], canUndo: false };

export function applyCommand(model: StudyModel, command: Command): StudyModel {
  const { answers, remainingCardIds } = model;
  switch (command.type) {
    case 'startSession':
      return { answers, remainingCardIds: command.cardIds, canUndo: false };
    case 'answer':
      if (remainingCardIds.length === 0) return model;
      return {
        answers: [...answers, { cardId: remainingCardIds[0], result: command.result }],
        remainingCardIds: remainingCardIds.slice(1),
        canUndo: true,
      };
    case 'undo':
      if (!model.canUndo) return model;
      return {
        answers: answers.slice(0, -1),
        remainingCardIds: [answers.at(-1).cardId, ...remainingCardIds],
        canUndo: false,
      };
    case 'reset':
      return EMPTY_MODEL;
    case 'import':
      return { ...EMPTY_MODEL, answers: command.answers };
    default:
      return model;
  }
}

export function countAnswersByCardId(answers: ModelAnswer[]) {
  const countsByCardId: Record<string, { seen: number; correct: number }> = {};
  for (const { cardId, result } of answers) {
    const counts = (countsByCardId[cardId] ??= { seen: 0, correct: 0 });
    counts.seen += 1;
    if (result === 'right') counts.correct += 1;
  }
  return countsByCardId;
}

/** Returns the values that the app's user data must agree with. */
export function summarizeModel({ answers, remainingCardIds, canUndo }: StudyModel) {
  return {
    countsByCardId: countAnswersByCardId(answers),
    answerCount: answers.length,
    remainingCardIds,
    canUndo,
  };
}
