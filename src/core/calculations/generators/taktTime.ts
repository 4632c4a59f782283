import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatExact, formatFixed } from '../formatting';
import { calculateTaktSeconds } from '../formulas/taktTime';
import type { ProblemDraft } from '../problemDraft';

const SCENARIOS = [
  { operation: 'A seat assembly line', units: 'seats' },
  { operation: 'A mail-order pharmacy', units: 'prescriptions' },
  { operation: 'A warehouse packing cell', units: 'orders' },
  { operation: 'An appliance line', units: 'dishwashers' },
  { operation: 'An optical laboratory', units: 'lenses' },
];

function formatSeconds(value: number): string {
  return `${formatFixed(value, 1)} seconds`;
}

export function draftTaktTimeProblem(random: RandomSource): ProblemDraft {
  const { operation, units } = drawElement(random, SCENARIOS);
  const shiftCount = drawInteger(random, 2, 3);
  const shiftMinutes = drawElement(random, [420, 450, 480]);
  const breakMinutes = drawElement(random, [30, 40, 45, 50, 60]);
  const demandCount = drawInteger(random, 20, 45) * 20;
  const outputCount = demandCount + drawElement(random, [-90, -70, -50, 50, 70]);
  const availableMinutes = shiftCount * (shiftMinutes - breakMinutes);
  const taktSeconds = calculateTaktSeconds(availableMinutes, demandCount);

  return {
    stem:
      `${operation} runs ${shiftCount} shifts a day. Each lasts ${shiftMinutes} minutes, including ` +
      `${breakMinutes} minutes of breaks when work stops. Customers need ${demandCount} ${units} a day, and ` +
      `current output is ${outputCount}. What is the takt time?`,
    answer: {
      value: taktSeconds,
      rationale: "This divides the day's working time, net of breaks, by the day's demand.",
    },
    mistakes: [
      {
        value: calculateTaktSeconds(availableMinutes, outputCount),
        rationale: 'This divides by output, which gives the actual cycle time. Takt uses demand.',
      },
      {
        value: calculateTaktSeconds(shiftCount * shiftMinutes, demandCount),
        rationale: 'This counts the breaks as available time.',
      },
      {
        value: calculateTaktSeconds(shiftCount * shiftMinutes - breakMinutes, demandCount),
        rationale: 'This deducts the breaks once for the day instead of once for each shift.',
      },
      {
        value: calculateTaktSeconds(shiftMinutes - breakMinutes, demandCount),
        rationale: "This divides one shift's working time by the whole day's demand.",
      },
      {
        value: calculateTaktSeconds(shiftMinutes, demandCount),
        rationale: 'This uses the length of a single shift and does not deduct its breaks.',
      },
    ],
    formatValue: formatSeconds,
    explanation:
      'Takt time is available working time divided by customer demand for the same period. It is the pace required, whatever the process currently achieves.',
    solutionSteps: [
      {
        description: 'Find the available time per day.',
        equation: `${shiftCount} × (${shiftMinutes} − ${breakMinutes}) = ${formatExact(availableMinutes)} minutes`,
      },
      {
        description: 'Convert to seconds and divide by daily demand.',
        equation: `${formatExact(availableMinutes)} × 60 / ${demandCount} = ${formatSeconds(taktSeconds)}`,
      },
    ],
  };
}
