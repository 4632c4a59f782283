import { calculateTaktSeconds } from './taktTime';

// https://nationaltech.com/glossary_and_acronym/takt-time/
test('reproduces the published takt time of 2 minutes', () => {
  expect(calculateTaktSeconds(480, 240)).toBe(120);
});
