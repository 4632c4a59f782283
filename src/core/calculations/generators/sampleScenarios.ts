export interface SampleScenario {
  subject: string;
  unit: string;
  minimum: number;
  maximum: number;
}

export const SAMPLE_SCENARIOS: SampleScenario[] = [
  {
    subject: 'corrective action closure times at a device maker',
    unit: 'days',
    minimum: 12,
    maximum: 58,
  },
  {
    subject: 'test turnaround times in a hospital laboratory',
    unit: 'minutes',
    minimum: 25,
    maximum: 75,
  },
  { subject: "hold times at a bank's call center", unit: 'seconds', minimum: 20, maximum: 95 },
  {
    subject: 'dock-to-stock times at a distribution center',
    unit: 'hours',
    minimum: 8,
    maximum: 40,
  },
  { subject: 'seal strength results for food pouches', unit: 'newtons', minimum: 18, maximum: 42 },
  {
    subject: 'coating thickness readings on steel brackets',
    unit: 'microns',
    minimum: 55,
    maximum: 95,
  },
];

export function describeSample({ subject, unit }: SampleScenario, values: number[]): string {
  return `An auditor samples ${values.length} ${subject}. In ${unit}, they are: ${values.join(', ')}.`;
}
