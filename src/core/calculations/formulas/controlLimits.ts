export const SUBGROUP_SIZES = [2, 3, 4, 5, 6, 10] as const;
export type SubgroupSize = (typeof SUBGROUP_SIZES)[number];

/** The keys are the symbols of the published tables, in which letter case is significant. */
interface ChartConstants {
  A2: number;
  D3: number;
  D4: number;
  d2: number;
}

export const CHART_CONSTANTS: Record<SubgroupSize, ChartConstants> = {
  2: { A2: 1.88, D3: 0, D4: 3.267, d2: 1.128 },
  3: { A2: 1.023, D3: 0, D4: 2.574, d2: 1.693 },
  4: { A2: 0.729, D3: 0, D4: 2.282, d2: 2.059 },
  5: { A2: 0.577, D3: 0, D4: 2.114, d2: 2.326 },
  6: { A2: 0.483, D3: 0, D4: 2.004, d2: 2.534 },
  10: { A2: 0.308, D3: 0.223, D4: 1.777, d2: 3.078 },
};

export interface ControlLimits {
  lower: number;
  upper: number;
}

export function calculateXbarChartLimits(
  grandMean: number,
  meanRange: number,
  subgroupSize: SubgroupSize,
): ControlLimits {
  const margin = CHART_CONSTANTS[subgroupSize].A2 * meanRange;
  return { lower: grandMean - margin, upper: grandMean + margin };
}

export function calculateRChartLimits(
  meanRange: number,
  subgroupSize: SubgroupSize,
): ControlLimits {
  const { D3, D4 } = CHART_CONSTANTS[subgroupSize];
  return { lower: D3 * meanRange, upper: D4 * meanRange };
}

interface AttributeLimits extends ControlLimits {
  sigma: number;
}

/** A count or proportion cannot be negative, so `lower` is at least 0. */
function calculateAttributeLimits(center: number, sigma: number): AttributeLimits {
  return { lower: Math.max(0, center - 3 * sigma), upper: center + 3 * sigma, sigma };
}

export function calculatePChartLimits(meanProportion: number, sampleSize: number): AttributeLimits {
  const sigma = Math.sqrt((meanProportion * (1 - meanProportion)) / sampleSize);
  return calculateAttributeLimits(meanProportion, sigma);
}

export function calculateCChartLimits(meanCount: number): AttributeLimits {
  return calculateAttributeLimits(meanCount, Math.sqrt(meanCount));
}
