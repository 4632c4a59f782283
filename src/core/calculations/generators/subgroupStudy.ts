import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { CHART_CONSTANTS, SUBGROUP_SIZES, type SubgroupSize } from '../formulas/controlLimits';

const SCENARIOS = [
  { activity: 'A cereal plant charts box weight', unit: 'g', nominal: 450 },
  { activity: 'A drug maker charts tablet weight', unit: 'mg', nominal: 250 },
  { activity: 'An engine plant charts bolt torque', unit: 'N·m', nominal: 95 },
  { activity: 'A bottler charts fill volume', unit: 'mL', nominal: 750 },
  { activity: 'An aircraft paint shop charts coating thickness', unit: 'microns', nominal: 80 },
];

interface SubgroupStudy {
  activity: string;
  unit: string;
  subgroupSize: SubgroupSize;
  grandMean: number;
  meanRange: number;
}

export function drawSubgroupStudy(random: RandomSource): SubgroupStudy {
  const { activity, unit, nominal } = drawElement(random, SCENARIOS);
  return {
    activity,
    unit,
    subgroupSize: drawElement(random, SUBGROUP_SIZES),
    grandMean: nominal + drawInteger(random, -20, 40) / 10,
    meanRange: drawInteger(random, 20, 80) / 10,
  };
}

export function describeChartConstants(subgroupSize: SubgroupSize): string {
  const { A2, D3, D4, d2 } = CHART_CONSTANTS[subgroupSize];
  return `For this subgroup size, A2 = ${A2}, D3 = ${D3}, D4 = ${D4} and d2 = ${d2}.`;
}
