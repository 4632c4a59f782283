import type { ControlLimits } from '../formulas/controlLimits';

interface LimitSide {
  name: keyof ControlLimits;
  oppositeName: keyof ControlLimits;
  abbreviation: string;
  sign: 1 | -1;
  operator: string;
  stepDescription: string;
}

export const LIMIT_SIDES: LimitSide[] = [
  {
    name: 'upper',
    oppositeName: 'lower',
    abbreviation: 'UCL',
    sign: 1,
    operator: '+',
    stepDescription: 'Add it to the center line.',
  },
  {
    name: 'lower',
    oppositeName: 'upper',
    abbreviation: 'LCL',
    sign: -1,
    operator: '−',
    stepDescription: 'Subtract it from the center line.',
  },
];
