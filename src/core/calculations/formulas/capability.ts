export interface CapabilityInputs {
  lowerLimit: number;
  upperLimit: number;
  mean: number;
  /** Within-subgroup standard deviation. The overall standard deviation gives Pp and Ppk instead. */
  sigma: number;
}

interface CapabilityIndices {
  cp: number;
  cpu: number;
  cpl: number;
  cpk: number;
}

export function calculateCapability({
  lowerLimit,
  upperLimit,
  mean,
  sigma,
}: CapabilityInputs): CapabilityIndices {
  const cpu = (upperLimit - mean) / (3 * sigma);
  const cpl = (mean - lowerLimit) / (3 * sigma);
  return { cp: (upperLimit - lowerLimit) / (6 * sigma), cpu, cpl, cpk: Math.min(cpu, cpl) };
}
