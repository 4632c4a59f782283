import type { Figure } from '../src/core/figures/types';

/** One valid figure of each type. */
export const SAMPLE_FIGURES: { [Type in Figure['type']]: Extract<Figure, { type: Type }> } = {
  controlChart: {
    type: 'controlChart',
    title: 'X-bar chart of shaft diameter',
    description: 'A control chart of 12 subgroup means.',
    xLabel: 'Subgroup',
    yLabel: 'Mean diameter (mm)',
    values: [10.1, 9.9, 10.05, 9.8, 10.2, 10, 9.85, 10.1, 10.55, 10.15, 9.95, 10.05],
    centerLine: 10,
    upperControlLimit: 10.45,
    lowerControlLimit: 9.55,
  },
  runChart: {
    type: 'runChart',
    description: 'A run chart of findings opened and closed in six months.',
    yLabel: 'Findings',
    pointLabels: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun'],
    series: [
      { name: 'Opened', values: [12, 14, 13, 17, 19, 22] },
      { name: 'Closed', values: [11, 12, 9, 13, 11, 12] },
    ],
    referenceLine: { label: 'Capacity', value: 15 },
  },
  paretoChart: {
    type: 'paretoChart',
    description: 'A Pareto chart of findings by category.',
    yLabel: 'Findings',
    categories: [
      { label: 'Records', value: 40 },
      { label: 'Calibration', value: 20 },
      { label: 'Training', value: 12 },
      { label: 'Labeling', value: 4 },
      { label: 'Other', value: 4 },
    ],
  },
  barChart: {
    type: 'barChart',
    title: 'Corrective actions closed on time',
    description: 'A bar chart of on-time closure in three departments.',
    valueSuffix: '%',
    categories: [
      { label: 'Purchasing', value: 92 },
      { label: 'Assembly', value: 61 },
      { label: 'Shipping', value: 78 },
    ],
  },
  histogram: {
    type: 'histogram',
    description: 'A histogram of fill weights.',
    xLabel: 'Fill weight (g)',
    yLabel: 'Bottles',
    firstBinStart: 494,
    binWidth: 2,
    counts: [2, 7, 15, 12, 5, 1],
    specificationLimits: { lower: 492, upper: 504 },
  },
  scatterDiagram: {
    type: 'scatterDiagram',
    description: 'A scatter diagram of errors against training hours.',
    xLabel: 'Training hours',
    yLabel: 'Errors per 100 orders',
    points: [
      { x: 2, y: 9 },
      { x: 4, y: 8 },
      { x: 6, y: 5 },
      { x: 8, y: 6 },
      { x: 10, y: 2 },
    ],
  },
  distribution: {
    type: 'distribution',
    description: 'A normal curve and two specification limits.',
    curves: [{ mean: 10.1, standardDeviation: 0.1 }],
    specificationLimits: { lower: 9.5, upper: 10.5 },
  },
  ocCurve: {
    type: 'ocCurve',
    description: 'The operating characteristic curves of two sampling plans.',
    plans: [
      { sampleSize: 50, acceptanceNumber: 0 },
      { sampleSize: 80, acceptanceNumber: 2 },
    ],
    markers: [{ label: 'AQL', value: 1 }],
  },
  fishbone: {
    type: 'fishbone',
    description: 'A cause-and-effect diagram.',
    effect: 'Mislabeled cartons',
    categories: [
      { label: 'People', causes: ['New operators', 'No handover'] },
      { label: 'Machines', causes: ['Printer jams'] },
      { label: 'Methods', causes: ['No line clearance'] },
      { label: 'Materials', causes: ['Similar label stock', 'Mixed rolls'] },
    ],
  },
  processFlow: {
    type: 'processFlow',
    description: 'A flowchart of receiving inspection.',
    steps: [
      { label: 'Inspect the sample', items: ['Dimensions', 'Certificate'] },
      { label: 'Lot conforms?', branch: { answer: 'No', label: 'Quarantine the lot' } },
      { label: 'Release to stock' },
    ],
  },
  cycle: {
    type: 'cycle',
    description: 'The PDCA cycle.',
    steps: [
      { label: 'Plan', detail: 'Set the objective' },
      { label: 'Do', detail: 'Try the change' },
      { label: 'Check', detail: 'Compare the results' },
      { label: 'Act', detail: 'Adopt or adjust' },
    ],
  },
  matrix: {
    type: 'matrix',
    description: 'A risk matrix.',
    xLabel: 'Severity',
    yLabel: 'Likelihood',
    rowLabels: ['Likely', 'Rare'],
    columnLabels: ['Minor', 'Major'],
    rows: [
      [{ level: 'medium' }, { level: 'high', label: 'Sterilizer' }],
      [{ level: 'low' }, { level: 'medium' }],
    ],
  },
};
