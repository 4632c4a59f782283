import { createSeededRandom } from '../random';
import { assembleProblem } from './assembleProblem';
import { draftAcceptanceProbabilityProblem } from './generators/acceptanceProbability';
import { draftCChartProblem } from './generators/cChart';
import { draftCostOfQualityProblem } from './generators/costOfQuality';
import { draftCpProblem } from './generators/cp';
import { draftCpkProblem } from './generators/cpk';
import { draftDpmoProblem } from './generators/dpmo';
import { draftDpuProblem } from './generators/dpu';
import { draftMeanProblem } from './generators/mean';
import { draftMedianProblem } from './generators/median';
import { draftModeProblem } from './generators/mode';
import { draftOnTimeClosureRateProblem } from './generators/onTimeClosureRate';
import { draftParetoProblem } from './generators/pareto';
import { draftPChartProblem } from './generators/pChart';
import { draftRangeProblem } from './generators/range';
import { draftRChartProblem } from './generators/rChart';
import { draftRepeatFindingRateProblem } from './generators/repeatFindingRate';
import { draftRpnProblem } from './generators/rpn';
import { draftRtyProblem } from './generators/rty';
import { draftScheduleCompletionRateProblem } from './generators/scheduleCompletionRate';
import { draftStandardDeviationProblem } from './generators/standardDeviation';
import { draftTaktTimeProblem } from './generators/taktTime';
import { draftXbarChartProblem } from './generators/xbarChart';
import type { DraftGenerator } from './problemDraft';
import type { CalculationProblem, CalculationType } from './types';

const MAX_ATTEMPT_COUNT = 20;

interface CalculationDefinition {
  title: string;
  /** The `MetricEntry.id` of the formula. */
  entryId: string;
  draftProblem: DraftGenerator;
}

export const CALCULATION_CATALOG: Record<CalculationType, CalculationDefinition> = {
  mean: { title: 'Mean', entryId: 'M-mean', draftProblem: draftMeanProblem },
  median: { title: 'Median', entryId: 'M-median', draftProblem: draftMedianProblem },
  mode: { title: 'Mode', entryId: 'M-mode', draftProblem: draftModeProblem },
  range: { title: 'Range', entryId: 'M-range', draftProblem: draftRangeProblem },
  standardDeviation: {
    title: 'Standard deviation',
    entryId: 'M-standard-deviation',
    draftProblem: draftStandardDeviationProblem,
  },
  cp: { title: 'Potential capability (Cp)', entryId: 'M-cp', draftProblem: draftCpProblem },
  cpk: { title: 'Capability index (Cpk)', entryId: 'M-cpk', draftProblem: draftCpkProblem },
  xbarChart: {
    title: 'X-bar chart limits',
    entryId: 'M-xbar-chart',
    draftProblem: draftXbarChartProblem,
  },
  rChart: { title: 'R chart limits', entryId: 'M-r-chart', draftProblem: draftRChartProblem },
  pChart: { title: 'p chart limits', entryId: 'M-p-chart', draftProblem: draftPChartProblem },
  cChart: { title: 'c chart limits', entryId: 'M-c-chart', draftProblem: draftCChartProblem },
  dpu: { title: 'Defects per unit', entryId: 'M-dpu', draftProblem: draftDpuProblem },
  dpmo: {
    title: 'Defects per million opportunities',
    entryId: 'M-dpmo',
    draftProblem: draftDpmoProblem,
  },
  rty: { title: 'Rolled throughput yield', entryId: 'M-rty', draftProblem: draftRtyProblem },
  rpn: { title: 'Risk priority number', entryId: 'M-rpn', draftProblem: draftRpnProblem },
  costOfQuality: {
    title: 'Cost of quality',
    entryId: 'M-cost-of-quality',
    draftProblem: draftCostOfQualityProblem,
  },
  pareto: { title: 'Pareto share', entryId: 'M-pareto', draftProblem: draftParetoProblem },
  acceptanceProbability: {
    title: 'Probability of acceptance',
    entryId: 'M-acceptance-probability',
    draftProblem: draftAcceptanceProbabilityProblem,
  },
  taktTime: { title: 'Takt time', entryId: 'M-takt-time', draftProblem: draftTaktTimeProblem },
  scheduleCompletionRate: {
    title: 'Schedule completion rate',
    entryId: 'M-schedule-completion-rate',
    draftProblem: draftScheduleCompletionRateProblem,
  },
  onTimeClosureRate: {
    title: 'On-time closure rate',
    entryId: 'M-on-time-closure-rate',
    draftProblem: draftOnTimeClosureRateProblem,
  },
  repeatFindingRate: {
    title: 'Repeat finding rate',
    entryId: 'M-repeat-finding-rate',
    draftProblem: draftRepeatFindingRateProblem,
  },
};

/**
 * Returns the same problem for the same `calculationType` and `seed`. Draws new inputs when they
 * make too many mistakes give the same result.
 */
export function generateCalculationProblem(
  calculationType: CalculationType,
  seed: number,
): CalculationProblem {
  const { draftProblem } = CALCULATION_CATALOG[calculationType];
  const random = createSeededRandom(seed);
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const problem = assembleProblem(random, draftProblem(random));
    if (problem) return problem;
  }
  throw new Error(
    `no draft had distinct options in ${MAX_ATTEMPT_COUNT} attempts (calculationType ${calculationType}, seed ${seed})`,
  );
}
