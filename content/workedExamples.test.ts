import {
  max,
  mean,
  median,
  mode,
  probit,
  sampleStandardDeviation,
  sampleVariance,
  sum,
  sumNthPowerDeviations,
  zScore,
} from 'simple-statistics';

import { readContentPack } from '../scripts/content/contentFiles';
import { CALCULATION_CATALOG } from '../src/core/calculations/calculationCatalog';
import { calculateAcceptanceProbability } from '../src/core/calculations/formulas/acceptanceProbability';
import { calculateCapability } from '../src/core/calculations/formulas/capability';
import {
  calculateCChartLimits,
  calculatePChartLimits,
  calculateRChartLimits,
  calculateXbarChartLimits,
  CHART_CONSTANTS,
} from '../src/core/calculations/formulas/controlLimits';
import { calculateCostOfQuality } from '../src/core/calculations/formulas/costOfQuality';
import { calculateDpmo, calculateDpu } from '../src/core/calculations/formulas/defectRates';
import { calculateParetoShare } from '../src/core/calculations/formulas/pareto';
import {
  calculateOnTimeClosureRate,
  calculateRepeatFindingRate,
  calculateScheduleCompletionRate,
} from '../src/core/calculations/formulas/programRates';
import { calculateRange } from '../src/core/calculations/formulas/range';
import { calculateRpn } from '../src/core/calculations/formulas/riskPriorityNumber';
import { calculateRolledThroughputYield } from '../src/core/calculations/formulas/rolledThroughputYield';
import { calculateTaktSeconds } from '../src/core/calculations/formulas/taktTime';
import { createRange } from '../src/core/collections';

const { metrics } = readContentPack();

const LOT_SIZE = 1000;
const ZERO_ACCEPTANCE_PLAN = { sampleSize: 20, acceptanceNumber: 0 };
const UNSAMPLED_COUNT = LOT_SIZE - ZERO_ACCEPTANCE_PLAN.sampleSize;
const OC_CURVE_PLAN = { sampleSize: 50, acceptanceNumber: 1 };
const CLOSURE_DAYS = [12, 15, 18, 20, 60];
const RESPONSE_DAYS = [9, 3, 41, 6, 4, 8];
const DELIVERY_DAYS = [4, 6, 8, 10, 12];
const BOLT_TORQUES = [18, 19, 20, 21, 22];
const SHAFT_PROCESS = { lowerLimit: 9.5, upperLimit: 10.5, mean: 10.1 };

function calculateAoq(fractionNonconforming: number): number {
  const probability = calculateAcceptanceProbability(ZERO_ACCEPTANCE_PLAN, fractionNonconforming);
  return (probability * fractionNonconforming * UNSAMPLED_COUNT) / LOT_SIZE;
}

const costs = calculateCostOfQuality({
  prevention: 20_000,
  appraisal: 50_000,
  internalFailure: 80_000,
  externalFailure: 100_000,
});
const withinIndices = calculateCapability({ ...SHAFT_PROCESS, sigma: 0.1 });
const overallIndices = calculateCapability({ ...SHAFT_PROCESS, sigma: 0.125 });
const xbarLimits = calculateXbarChartLimits(250, 4, 5);
const rLimits = calculateRChartLimits(4, 5);
const pLimits = calculatePChartLimits(0.1, 400);
const cLimits = calculateCChartLimits(16);
const eightRecordLimits = calculateCChartLimits(2 * 8);
const individualsMargin = (3 * 1.5) / CHART_CONSTANTS[2].d2;
const acceptanceProbability = calculateAcceptanceProbability(ZERO_ACCEPTANCE_PLAN, 0.05);
const probabilityAtAql = calculateAcceptanceProbability(OC_CURVE_PLAN, 0.01);
const billingYield = 1 - 6210 / 1_000_000;
const zeroFailureSize = Math.log(1 - 0.95) / Math.log(0.95);

/** For each entry id, the results of its `exampleEquations`, in order. Percentages are fractions. */
const EXPECTED_RESULTS: Record<string, number[]> = {
  'M-cost-of-quality': [costs.total, costs.poorQuality, costs.poorQuality / costs.total],
  'M-schedule-completion-rate': [calculateScheduleCompletionRate(34, 40)],
  'M-on-time-closure-rate': [calculateOnTimeClosureRate(36, 50)],
  'M-repeat-finding-rate': [calculateRepeatFindingRate(9, 60)],
  'M-capa-effectiveness-rate': [20 / 25],
  'M-auditor-days': [18 * (1.5 + 2 * 2 + 1.5), (18 * (1.5 + 2 * 2 + 1.5)) / 12],
  'M-program-return': [(140_000 - 80_000) / 80_000],
  'M-supplier-ppm': [calculateDpmo(18, 120_000, 1), calculateDpmo(6, 8000, 1)],
  'M-mean': [sum(CLOSURE_DAYS), mean(CLOSURE_DAYS)],
  'M-median': [median(RESPONSE_DAYS), mean(RESPONSE_DAYS)],
  'M-mode': [mode([2, 5, 3, 2, 8, 2, 4])],
  'M-range': [calculateRange([502, 498, 505, 497, 501])],
  'M-standard-deviation': [
    sumNthPowerDeviations(BOLT_TORQUES, 2),
    sampleStandardDeviation(BOLT_TORQUES),
  ],
  'M-variance': [sampleVariance(DELIVERY_DAYS), sampleStandardDeviation(DELIVERY_DAYS)],
  'M-empirical-rule': [500 - 3 * 2, 500 + 3 * 2],
  'M-z-score': [zScore(47, 40, 2)],
  'M-outlier-fences': [30 - 20, 20 - 1.5 * (30 - 20), 30 + 1.5 * (30 - 20)],
  'M-cp': [withinIndices.cp],
  'M-cpk': [withinIndices.cpk],
  'M-pp': [overallIndices.cp],
  'M-ppk': [overallIndices.cpk],
  'M-xbar-chart': [xbarLimits.upper, xbarLimits.lower],
  'M-r-chart': [rLimits.upper, rLimits.lower],
  'M-individuals-chart': [80 + individualsMargin, 80 - individualsMargin],
  'M-p-chart': [pLimits.sigma, pLimits.upper, pLimits.lower],
  'M-np-chart': [400 * pLimits.sigma, 400 * pLimits.upper, 400 * pLimits.lower],
  'M-c-chart': [cLimits.upper, cLimits.lower],
  'M-u-chart': [eightRecordLimits.upper / 8, eightRecordLimits.lower / 8],
  'M-dpu': [calculateDpu(30, 200)],
  'M-dpmo': [calculateDpmo(30, 200, 5)],
  'M-sigma-level': [billingYield, probit(billingYield), probit(billingYield) + 1.5],
  'M-first-pass-yield': [(500 - 10 - 40) / 500, (500 - 10) / 500],
  'M-rty': [calculateRolledThroughputYield([0.95, 0.9, 0.98])],
  'M-pareto': [calculateParetoShare([54, 36, 14, 10, 6], 2)],
  'M-takt-time': [calculateTaktSeconds(480 - 30, 300)],
  'M-process-cycle-efficiency': [2 / 40],
  'M-oee': [360 / 400, (648 * 0.5) / 360, 616 / 648, (616 * 0.5) / 400],
  'M-acceptance-probability': [acceptanceProbability],
  'M-oc-curve': [
    probabilityAtAql,
    1 - probabilityAtAql,
    calculateAcceptanceProbability(OC_CURVE_PLAN, 0.08),
  ],
  'M-aoq': [calculateAoq(0.05)],
  'M-aoql': [
    calculateAoq(0.01),
    calculateAoq(0.15),
    max(createRange(LOT_SIZE).map((count) => calculateAoq(count / LOT_SIZE))),
  ],
  'M-ati': [ZERO_ACCEPTANCE_PLAN.sampleSize + (1 - acceptanceProbability) * UNSAMPLED_COUNT],
  'M-zero-failure-sample-size': [zeroFailureSize, Math.ceil(zeroFailureSize)],
  'M-rpn': [
    calculateRpn({ severity: 9, occurrence: 2, detection: 4 }),
    calculateRpn({ severity: 3, occurrence: 6, detection: 5 }),
  ],
  'M-risk-matrix': [3 * 5, 4 * 1],
};

/** Returns a matcher for the values that round to the number after the last "=" of `equation`. */
function createResultMatcher(equation: string): unknown {
  const [, integerDigits, decimalDigits = '', percentSign] =
    /= \$?(\d+)(?:\.(\d+))?(%)?[^=]*$/.exec(equation.replaceAll(',', '')) ?? [];
  const result = Number(`${integerDigits}.${decimalDigits}`);
  return percentSign
    ? expect.closeTo(result / 100, decimalDigits.length + 2)
    : expect.closeTo(result, decimalDigits.length);
}

test.each(metrics.filter(({ exampleEquations }) => exampleEquations))(
  '$id displays the results that its formula gives',
  ({ id, exampleEquations = [] }) => {
    expect(EXPECTED_RESULTS[id]).toEqual(exampleEquations.map(createResultMatcher));
  },
);

test('each calculation type names an entry that has a worked example', () => {
  const workedEntryIds = metrics
    .filter(({ exampleEquations }) => exampleEquations)
    .map(({ id }) => id);
  const catalogEntryIds = Object.values(CALCULATION_CATALOG).map(({ entryId }) => entryId);

  expect(workedEntryIds).toEqual(expect.arrayContaining(catalogEntryIds));
});
