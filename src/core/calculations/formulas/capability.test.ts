import { mean, sampleStandardDeviation } from 'simple-statistics';

import { calculateCapability } from './capability';

// https://www.itl.nist.gov/div898/handbook/pmc/section1/pmc16.htm, as transcribed in
// https://github.com/cjbrant/mfgQC
test('reproduces the NIST example', () => {
  expect(calculateCapability({ lowerLimit: 8, upperLimit: 20, mean: 16, sigma: 2 })).toEqual({
    cp: 1,
    cpu: expect.closeTo(0.6667, 4),
    cpl: expect.closeTo(1.3333, 4),
    cpk: expect.closeTo(0.6667, 4),
  });
});

// https://luca-scr.github.io/qcc/articles/qcc.html
test('reproduces the qcc piston ring example', () => {
  const inputs = { lowerLimit: 73.95, upperLimit: 74.05, mean: 74.001176, sigma: 0.009785039 };

  expect(calculateCapability(inputs)).toEqual({
    cp: expect.closeTo(1.703, 3),
    cpu: expect.closeTo(1.663, 3),
    cpl: expect.closeTo(1.743, 3),
    cpk: expect.closeTo(1.663, 3),
  });
});

// https://github.com/luca-scr/qcc/blob/master/tests/testthat/test-capability.R
test('returns Pp and Ppk when sigma is the overall standard deviation', () => {
  const values = [10.0, 10.02, 9.98, 10.01, 10.03, 9.99, 10.01, 10.0, 9.97, 10.04, 10.02, 9.99];
  const inputs = {
    lowerLimit: 9.9,
    upperLimit: 10.1,
    mean: mean(values),
    sigma: sampleStandardDeviation(values),
  };

  expect(calculateCapability(inputs)).toMatchObject({
    cp: expect.closeTo(1.612598, 6),
    cpl: expect.closeTo(1.693228, 6),
    cpk: expect.closeTo(1.531968, 6),
  });
});

test('takes cpk from lowerLimit when that limit is nearer', () => {
  expect(calculateCapability({ lowerLimit: 8, upperLimit: 20, mean: 11, sigma: 2 }).cpk).toBe(0.5);
});
