import type { AnswerResult, AnswerTotals } from './types';

const EMPTY_TOTALS: AnswerTotals = { answerCount: 0, correctCount: 0, msTaken: 0 };

interface TimedAnswer {
  result: AnswerResult;
  msTaken: number;
}

export function addAnswer(totals: AnswerTotals | undefined, answer: TimedAnswer): AnswerTotals {
  const { answerCount, correctCount, msTaken } = totals ?? EMPTY_TOTALS;
  return {
    answerCount: answerCount + 1,
    correctCount: correctCount + (answer.result === 'right' ? 1 : 0),
    msTaken: msTaken + answer.msTaken,
  };
}

export function sumAnswers(answers: TimedAnswer[]): AnswerTotals {
  return answers.reduce<AnswerTotals>(addAnswer, EMPTY_TOTALS);
}
