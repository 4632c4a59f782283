import {
  calculateCChartLimits,
  calculatePChartLimits,
  calculateRChartLimits,
  calculateXbarChartLimits,
  CHART_CONSTANTS,
} from './controlLimits';

// https://luca-scr.github.io/qcc/articles/qcc.html
describe('published examples', () => {
  test('calculateXbarChartLimits reproduces the piston ring limits', () => {
    expect(calculateXbarChartLimits(74.001176, 0.02276, 5)).toEqual({
      lower: expect.closeTo(73.98805, 4),
      upper: expect.closeTo(74.0143, 4),
    });
  });

  test('calculateRChartLimits reproduces the piston ring limits', () => {
    expect(calculateRChartLimits(0.02276, 5)).toEqual({
      lower: 0,
      upper: expect.closeTo(0.048125, 4),
    });
  });

  test('calculatePChartLimits reproduces the limits for 347 defectives in 30 samples of 50', () => {
    expect(calculatePChartLimits(347 / (30 * 50), 50)).toMatchObject({
      lower: expect.closeTo(0.05242755, 8),
      upper: expect.closeTo(0.4102391, 7),
    });
  });

  test('calculateCChartLimits reproduces the limits for 516 defects in 26 units', () => {
    expect(calculateCChartLimits(516 / 26)).toMatchObject({
      lower: expect.closeTo(6.481447, 6),
      upper: expect.closeTo(33.21086, 5),
    });
  });
});

test('clamps a negative lower limit to 0', () => {
  expect(calculateCChartLimits(4).lower).toBe(0);
});

describe('CHART_CONSTANTS', () => {
  // https://yadavgaurav.com/table-control-chart-constants
  test.each([
    [2, { A2: 1.88, D3: 0, D4: 3.267, d2: 1.128 }],
    [4, { A2: 0.729, D3: 0, D4: 2.282, d2: 2.059 }],
    [5, { A2: 0.577, D3: 0, D4: 2.114, d2: 2.326 }],
    [10, { A2: 0.308, D3: 0.223, D4: 1.777, d2: 3.078 }],
  ] as const)('equals the published row for subgroup size %i', (subgroupSize, expected) => {
    expect(CHART_CONSTANTS[subgroupSize]).toEqual(expected);
  });

  // Integrated in SciPy from the distribution of the range of a normal sample.
  test.each([
    [3, { A2: 1.0233, D3: 0, D4: 2.5746, d2: 1.6926 }],
    [6, { A2: 0.4832, D3: 0, D4: 2.0038, d2: 2.5344 }],
  ] as const)(
    'is within 0.001 of the derived row for subgroup size %i',
    (subgroupSize, expected) => {
      for (const symbol of ['A2', 'D3', 'D4', 'd2'] as const) {
        expect(Math.abs(CHART_CONSTANTS[subgroupSize][symbol] - expected[symbol])).toBeLessThan(
          0.001,
        );
      }
    },
  );
});
