import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatFixed } from '../formatting';
import type { CapabilityInputs } from '../formulas/capability';

/** Each drawn quantity is an integer multiple of `resolution`. */
const SCENARIOS = [
  { subject: 'The diameter of a pump shaft', unit: 'mm', nominal: 25, resolution: 0.001 },
  { subject: 'The fill volume of a juice bottle', unit: 'mL', nominal: 500, resolution: 0.1 },
  { subject: 'The weight of a tablet', unit: 'mg', nominal: 320, resolution: 0.2 },
  { subject: 'The torque on a wheel bolt', unit: 'N·m', nominal: 120, resolution: 0.2 },
  { subject: 'The output of a power supply', unit: 'V', nominal: 12, resolution: 0.01 },
];

interface CapabilityStudy extends CapabilityInputs {
  overallSigma: number;
  description: string;
}

/** Draws an off-center process, so that Cp and Cpk differ. */
export function drawCapabilityStudy(random: RandomSource): CapabilityStudy {
  const { subject, unit, nominal, resolution } = drawElement(random, SCENARIOS);
  const tolerance = drawElement(random, [30, 35, 40, 45, 50]) * resolution;
  const lowerLimit = nominal - tolerance;
  const upperLimit = nominal + tolerance;
  const mean = nominal + drawElement(random, [-1, 1]) * drawInteger(random, 4, 14) * resolution;
  const sigma = drawInteger(random, 7, 13) * resolution;
  const overallSigma = sigma + resolution;
  const formatQuantity = (value: number): string => `${formatExact(value)} ${unit}`;
  const description =
    `${subject} is specified as ${formatExact(lowerLimit)} to ${formatQuantity(upperLimit)}. ` +
    `The process is stable, with a mean of ${formatQuantity(mean)}. Its standard deviation is ` +
    `${formatQuantity(sigma)} within subgroups and ${formatQuantity(overallSigma)} overall.`;
  return { lowerLimit, upperLimit, mean, sigma, overallSigma, description };
}

export function formatCapabilityIndex(value: number): string {
  return formatFixed(value, 2);
}
