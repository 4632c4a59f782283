import { Rating } from 'ts-fsrs';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';

const UNSEEN_RECALL = 0.4;

const FIRST_RIGHT_HALF_LIFE_DAYS = 60;
const MIN_HALF_LIFE_DAYS = 4;
const RIGHT_ANSWER_GAIN = 8;
const WRONG_ANSWER_FACTOR = 0.7;

/** A model of one learner's memory. Time is a whole number of days since the first study day. */
export interface Learner {
  /** Returns the probability of a right answer. */
  getRecall: (itemId: string, dayIndex: number) => number;
  recordAnswer: (itemId: string, dayIndex: number, isCorrect: boolean) => void;
}

function createExponentialLearner(): Learner {
  const memories = new Map<string, { dayIndex: number; halfLifeDays: number }>();

  function getRecall(itemId: string, dayIndex: number): number {
    const memory = memories.get(itemId);
    return memory ? 2 ** (-(dayIndex - memory.dayIndex) / memory.halfLifeDays) : UNSEEN_RECALL;
  }

  function getNextHalfLifeDays(itemId: string, dayIndex: number, isCorrect: boolean): number {
    const memory = memories.get(itemId);
    if (!memory) return isCorrect ? FIRST_RIGHT_HALF_LIFE_DAYS : MIN_HALF_LIFE_DAYS;
    return isCorrect
      ? memory.halfLifeDays * (1 + RIGHT_ANSWER_GAIN * (1 - getRecall(itemId, dayIndex)))
      : Math.max(MIN_HALF_LIFE_DAYS, memory.halfLifeDays * WRONG_ANSWER_FACTOR);
  }

  return {
    getRecall,
    recordAnswer(itemId, dayIndex, isCorrect) {
      const halfLifeDays = getNextHalfLifeDays(itemId, dayIndex, isCorrect);
      memories.set(itemId, { dayIndex, halfLifeDays });
    },
  };
}

function createFsrsLearner(): Learner {
  const model = FSRS6Model.create({
    config: { weights: [...FSRS6_DEFAULT_WEIGHTS], enableShortTerm: true, numRelearningSteps: 1 },
  });
  const memories = new Map<string, { dayIndex: number; state: ReturnType<typeof model.step> }>();
  return {
    getRecall(itemId, dayIndex) {
      const memory = memories.get(itemId);
      return memory
        ? model.forgettingCurve(memory.state, dayIndex - memory.dayIndex)
        : UNSEEN_RECALL;
    },
    recordAnswer(itemId, dayIndex, isCorrect) {
      const memory = memories.get(itemId);
      const state = model.step({
        memoryState: memory?.state ?? null,
        elapsedDays: memory ? dayIndex - memory.dayIndex : 0,
        rating: isCorrect ? Rating.Good : Rating.Again,
      });
      memories.set(itemId, { dayIndex, state });
    },
  };
}

export const LEARNER_MODELS = [
  { name: 'Exponential', createLearner: createExponentialLearner },
  { name: 'FSRS-6', createLearner: createFsrsLearner },
];
