import { SAMPLE_FIGURES } from '../../test/sampleFigures';
import { figureSchema } from './figureSchema';

const { controlChart, cycle, distribution, matrix, paretoChart, runChart } = SAMPLE_FIGURES;

function listErrorMessages(figure: unknown): string[] {
  return figureSchema.safeParse(figure).error?.issues.map(({ message }) => message) ?? [];
}

test.each(Object.values(SAMPLE_FIGURES))('accepts the sample $type', (figure) => {
  expect(listErrorMessages(figure)).toEqual([]);
});

test('accepts a final "Other" that exceeds the previous Pareto category', () => {
  const categories = [
    { label: 'Dents', value: 9 },
    { label: 'Burrs', value: 2 },
    { label: 'Other', value: 5 },
  ];

  expect(listErrorMessages({ ...paretoChart, categories })).toEqual([]);
});

test.each([
  {
    name: 'an unknown field',
    figure: { ...cycle, color: 'red' },
    expectedText: 'Unrecognized key',
  },
  {
    name: '26 points',
    figure: { ...controlChart, values: Array(26).fill(10) },
    expectedText: '<=25',
  },
  {
    name: 'a center line outside the control limits',
    figure: { ...controlChart, centerLine: 99 },
    expectedText: 'centerLine must be between',
  },
  {
    name: 'a highlight past the last point',
    figure: { ...controlChart, highlightedIndexes: [controlChart.values.length] },
    expectedText: 'highlightedIndexes',
  },
  {
    name: 'ascending Pareto categories',
    figure: { ...paretoChart, categories: paretoChart.categories.toReversed() },
    expectedText: 'values must descend',
  },
  {
    name: 'fewer point labels than values',
    figure: { ...runChart, pointLabels: ['Jan'] },
    expectedText: 'same length',
  },
  {
    name: 'a standard deviation of 0',
    figure: { ...distribution, curves: [{ mean: 1, standardDeviation: 0 }] },
    expectedText: '>0',
  },
  {
    name: 'a word that is wider than its matrix column',
    figure: { ...matrix, columnLabels: ['Minor', 'Nonconformances'] },
    expectedText: 'wider than its column',
  },
  {
    name: 'a layout with clipped labels',
    figure: { ...cycle, steps: Array(6).fill({ label: 'MANAGEMENT' }) },
    expectedText: 'is clipped',
  },
])('rejects $name', ({ figure, expectedText }) => {
  expect(listErrorMessages(figure)).toContainEqual(expect.stringContaining(expectedText));
});
