import {
  array,
  assert,
  boolean,
  constantFrom,
  integer,
  property,
  record,
  uniqueArray,
  type Arbitrary,
} from 'fast-check';

import { sortBy } from '../../../src/core/collections';
import { MIN_FIGURE_WIDTH } from '../../../src/core/figures/layout/marks';
import type { PlottedFigure } from '../../../src/core/figures/types';
import { MAX_CONTENT_WIDTH } from '../../../src/ui/theme/tokens';
import { SAMPLE_FIGURES } from '../../../test/sampleFigures';
import { listLegibilityProblems, listWrappingProblems } from './legibility';

const measurement = integer({ min: -10_000, max: 100_000 }).map((hundredths) => hundredths / 100);
const measurements = array(measurement, { minLength: 5, maxLength: 25, size: 'max' });
const count = integer({ min: 1, max: 99 });
const category = record({
  label: constantFrom('Burr', 'Calibration', 'Document control'),
  value: count,
});
const samplingPlan = record({
  sampleSize: integer({ min: 13, max: 2000 }),
  acceptanceNumber: integer({ min: 0, max: 10 }),
});

/** For each type, random values of the fields that replace those of its sample figure. */
const FIELD_ARBITRARIES: [PlottedFigure['type'], Arbitrary<object>][] = [
  ['controlChart', record({ values: measurements, hasSigmaZones: boolean() })],
  ['runChart', measurements.map((values) => ({ series: [{ values }], pointLabels: undefined }))],
  [
    'paretoChart',
    array(category, { minLength: 3, maxLength: 7 }).map((categories) => ({
      categories: sortBy(categories, ({ value }) => -value),
    })),
  ],
  [
    'histogram',
    record({
      firstBinStart: measurement,
      binWidth: constantFrom(0.025, 2, 50),
      counts: array(count, { minLength: 4, maxLength: 14 }),
    }),
  ],
  [
    'scatterDiagram',
    record({
      points: uniqueArray(record({ x: measurement, y: measurement }), {
        minLength: 5,
        selector: ({ x }) => x,
      }),
      hasTrendLine: boolean(),
    }),
  ],
  [
    'distribution',
    record({
      curves: array(record({ mean: measurement, standardDeviation: count }), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
  ],
  ['ocCurve', record({ plans: array(samplingPlan, { minLength: 1, maxLength: 3 }) })],
  [
    'cycle',
    record({
      steps: array(record({ label: constantFrom('Do', 'Measure', 'Follow up') }), {
        minLength: 3,
        maxLength: 6,
      }),
    }),
  ],
];

test.each(FIELD_ARBITRARIES)(
  'the labels of a random %s are legible at every width',
  (type, fieldArbitrary) => {
    const widthArbitrary = integer({ min: MIN_FIGURE_WIDTH, max: MAX_CONTENT_WIDTH });
    assert(
      property(fieldArbitrary, widthArbitrary, (fields, figureWidth) => {
        expect(listLegibilityProblems({ ...SAMPLE_FIGURES[type], ...fields }, figureWidth)).toEqual(
          [],
        );
      }),
      { numRuns: 300 },
    );
  },
);

test('reports a cycle step that extends past the edge', () => {
  const steps = ['A', 'B', 'C', 'D', 'E', 'Management review'].map((label) => ({ label }));

  expect(listLegibilityProblems({ ...SAMPLE_FIGURES.cycle, steps }, MIN_FIGURE_WIDTH)).toContain(
    'label "Management review" is clipped',
  );
});

test('reports Pareto values that are wider than their bars', () => {
  const categories = ['A', 'B', 'C', 'D', 'E', 'F'].map((label) => ({ label, value: 25_000 }));

  expect(
    listLegibilityProblems({ ...SAMPLE_FIGURES.paretoChart, categories }, MIN_FIGURE_WIDTH),
  ).toContain('label "25,000" overlaps "25,000"');
});

test('reports a word that is wider than its column', () => {
  expect(listWrappingProblems('Return to management', 74)).toEqual([
    'word "management" is wider than its column of 74 dp',
  ]);
});
