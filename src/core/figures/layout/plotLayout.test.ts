import { SAMPLE_FIGURES } from '../../../../test/sampleFigures';
import type { PlottedFigure } from '../types';
import { MIN_FIGURE_WIDTH, type Mark } from './marks';
import { computePlotLayout } from './plotLayout';

function listMarks<Type extends Mark['type']>(
  figure: PlottedFigure,
  type: Type,
): Extract<Mark, { type: Type }>[] {
  const { marks } = computePlotLayout(figure, MIN_FIGURE_WIDTH);
  return marks.filter((mark): mark is Extract<Mark, { type: Type }> => mark.type === type);
}

function listZoneNames(figure: PlottedFigure): string[] {
  return listMarks(figure, 'label')
    .map(({ text }) => text)
    .filter((text) => /^[ABC]$/.test(text));
}

describe('control chart', () => {
  const figure = {
    ...SAMPLE_FIGURES.controlChart,
    values: [8, 5, 9, 4, 5],
    lowerControlLimit: 2,
    centerLine: 5,
    upperControlLimit: 8,
  };

  test('plots a value equal to the upper control limit on that line', () => {
    const [firstPoint] = listMarks(figure, 'point');
    const upperLimit = listMarks(figure, 'line').find(({ style }) => style === 'limit');

    expect(firstPoint?.y).toBeCloseTo(Number(upperLimit?.points[0]?.y));
  });

  test('does not highlight a point for being out of control', () => {
    expect(listMarks(figure, 'point').filter(({ isHighlighted }) => isHighlighted)).toEqual([]);
  });

  test('highlights the points at highlightedIndexes', () => {
    const points = listMarks({ ...figure, highlightedIndexes: [1] }, 'point');

    expect(points.map(({ isHighlighted }) => isHighlighted)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
  });

  test('names the sigma zones from top to bottom', () => {
    expect(listZoneNames({ ...figure, hasSigmaZones: true })).toEqual([
      'A',
      'B',
      'C',
      'C',
      'B',
      'A',
    ]);
  });

  test('omits the zones below a truncated lower control limit', () => {
    expect(listZoneNames({ ...figure, hasSigmaZones: true, lowerControlLimit: 4 })).toEqual([
      'A',
      'B',
      'C',
      'C',
    ]);
  });
});

test('the cumulative line of a Pareto chart starts at the top of the first bar', () => {
  const [firstBar] = listMarks(SAMPLE_FIGURES.paretoChart, 'bar');
  const [firstPoint] = listMarks(SAMPLE_FIGURES.paretoChart, 'point');

  expect(firstPoint?.y).toBeCloseTo(Number(firstBar?.top));
});

test('the heights of histogram bars are proportional to their counts', () => {
  const bars = listMarks({ ...SAMPLE_FIGURES.histogram, counts: [2, 0, 8, 4] }, 'bar');
  const heights = bars.map(({ top, bottom }) => bottom - top);
  const percents = heights.map((height) => Math.round((100 * height) / Math.max(...heights)));

  expect(percents).toEqual([25, 0, 100, 50]);
});

test('a distribution with a one-sided specification labels only that limit', () => {
  const figure = {
    ...SAMPLE_FIGURES.distribution,
    curves: [{ mean: 3, standardDeviation: 1 }],
    specificationLimits: { lower: 0 },
  };

  expect(listMarks(figure, 'label').map(({ text }) => text)).toEqual(['μ 3', 'LSL 0']);
});

test('a cycle runs clockwise', () => {
  const [firstNode, secondNode] = listMarks(SAMPLE_FIGURES.cycle, 'node');

  expect(secondNode?.x).toBeGreaterThan(Number(firstNode?.x));
});
