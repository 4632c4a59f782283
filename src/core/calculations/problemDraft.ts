import type { RandomSource } from '../random';
import type { SolutionStep } from './types';

export interface OptionCandidate {
  value: number;
  rationale: string;
}

/** A problem whose distractors are not yet selected. */
export interface ProblemDraft {
  stem: string;
  answer: OptionCandidate;
  /** Results of named mistakes, on both sides of `answer.value` where the formula allows. */
  mistakes: OptionCandidate[];
  formatValue: (value: number) => string;
  explanation: string;
  solutionSteps: SolutionStep[];
}

export type DraftGenerator = (random: RandomSource) => ProblemDraft;
