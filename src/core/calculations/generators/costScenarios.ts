import type { QualityCosts } from '../formulas/costOfQuality';

export type CostCategory = keyof QualityCosts | 'operating';

export const COST_CATEGORIES: CostCategory[] = [
  'prevention',
  'appraisal',
  'internalFailure',
  'externalFailure',
  'operating',
];

export const COST_CATEGORY_LABELS: Record<CostCategory, string> = {
  prevention: 'a prevention cost',
  appraisal: 'an appraisal cost',
  internalFailure: 'an internal failure cost',
  externalFailure: 'an external failure cost',
  operating: 'an ordinary operating cost',
};

interface CostScenario {
  organization: string;
  itemNames: Record<CostCategory, string>;
}

export const COST_SCENARIOS: CostScenario[] = [
  {
    organization: 'A pump maker',
    itemNames: {
      prevention: 'quality training',
      appraisal: 'final inspection',
      internalFailure: 'scrap',
      externalFailure: 'warranty repairs',
      operating: 'advertising',
    },
  },
  {
    organization: 'A software company',
    itemNames: {
      prevention: 'secure coding training',
      appraisal: 'release testing',
      internalFailure: 'bug fixes before release',
      externalFailure: 'outage credits to customers',
      operating: 'office rent',
    },
  },
  {
    organization: 'A food processor',
    itemNames: {
      prevention: 'error-proofing projects',
      appraisal: 'routine laboratory testing',
      internalFailure: 'batches discarded at the plant',
      externalFailure: 'a product recall',
      operating: 'routine freight',
    },
  },
  {
    organization: 'A medical device maker',
    itemNames: {
      prevention: 'quality planning',
      appraisal: 'receiving inspection',
      internalFailure: 'retesting after rework',
      externalFailure: 'complaint investigations',
      operating: 'sales commissions',
    },
  },
];
