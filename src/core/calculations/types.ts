export const CALCULATION_TYPES = [
  'mean',
  'median',
  'mode',
  'range',
  'standardDeviation',
  'cp',
  'cpk',
  'xbarChart',
  'rChart',
  'pChart',
  'cChart',
  'dpu',
  'dpmo',
  'rty',
  'rpn',
  'costOfQuality',
  'pareto',
  'acceptanceProbability',
  'taktTime',
  'scheduleCompletionRate',
  'onTimeClosureRate',
  'repeatFindingRate',
] as const;
export type CalculationType = (typeof CALCULATION_TYPES)[number];

export interface SolutionStep {
  description: string;
  equation: string;
}

export interface CalculationProblem {
  stem: string;
  options: string[];
  correctIndex: number;
  /** Parallel to `options`. */
  optionRationales: string[];
  /** The principle, independent of the problem's numbers. */
  explanation: string;
  solutionSteps: SolutionStep[];
}
