import { shuffle } from 'simple-statistics';

import { createRecord } from '../../collections';
import { drawInteger, type RandomSource } from '../../random';
import { drawElement } from '../draws';
import { formatDollars, formatExact } from '../formatting';
import { calculateCostOfQuality, type QualityCostTotals } from '../formulas/costOfQuality';
import type { ProblemDraft } from '../problemDraft';
import {
  COST_CATEGORIES,
  COST_CATEGORY_LABELS,
  COST_SCENARIOS,
  type CostCategory,
} from './costScenarios';

interface CostMeasure {
  key: keyof QualityCostTotals;
  name: string;
  composition: string;
  categories: CostCategory[];
}

const MEASURES: CostMeasure[] = [
  {
    key: 'conformance',
    name: 'cost of conformance',
    composition: 'prevention and appraisal costs',
    categories: ['prevention', 'appraisal'],
  },
  {
    key: 'poorQuality',
    name: 'cost of poor quality',
    composition: 'internal and external failure costs',
    categories: ['internalFailure', 'externalFailure'],
  },
  {
    key: 'total',
    name: 'total cost of quality',
    composition: 'prevention, appraisal and both failure costs',
    categories: ['prevention', 'appraisal', 'internalFailure', 'externalFailure'],
  },
];

export function draftCostOfQualityProblem(random: RandomSource): ProblemDraft {
  const { organization, itemNames } = drawElement(random, COST_SCENARIOS);
  const measure = drawElement(random, MEASURES);
  const amounts = createRecord(
    COST_CATEGORIES,
    (category) => drawInteger(random, 12, category === 'prevention' ? 40 : 95) * 1000,
  );
  const totals = calculateCostOfQuality(amounts);
  const measureAmount = totals[measure.key];
  const itemList = shuffle(COST_CATEGORIES, random)
    .map((category) => `${itemNames[category]}, ${formatDollars(amounts[category])}`)
    .join('; ');
  const describeItem = (category: CostCategory): string =>
    `${itemNames[category]} (${COST_CATEGORY_LABELS[category]})`;

  const measureMistakes = MEASURES.filter(({ key }) => key !== measure.key).map(
    ({ key, name, composition }) => ({
      value: totals[key],
      rationale: `This is the ${name}, the sum of ${composition}.`,
    }),
  );
  const categoryMistakes = COST_CATEGORIES.map((category) =>
    measure.categories.includes(category)
      ? {
          value: measureAmount - amounts[category],
          rationale: `This leaves out ${describeItem(category)}.`,
        }
      : {
          value: measureAmount + amounts[category],
          rationale: `This wrongly includes ${describeItem(category)}.`,
        },
  );

  return {
    stem: `${organization} reports these costs for a quarter: ${itemList}. What is the ${measure.name}?`,
    answer: {
      value: measureAmount,
      rationale: `This adds ${measure.composition}, and nothing else.`,
    },
    mistakes: [...measureMistakes, ...categoryMistakes],
    formatValue: formatDollars,
    explanation:
      'Prevention and appraisal make up the cost of conformance; internal and external failure make up the cost of poor quality. Together they are the total cost of quality, which excludes ordinary operating costs.',
    solutionSteps: [
      ...measure.categories.map((category) => ({
        description: `Include ${describeItem(category)}.`,
        equation: formatDollars(amounts[category]),
      })),
      {
        description: 'Add these costs.',
        equation: `${measure.categories.map((category) => formatExact(amounts[category])).join(' + ')} = ${formatDollars(measureAmount)}`,
      },
    ],
  };
}
