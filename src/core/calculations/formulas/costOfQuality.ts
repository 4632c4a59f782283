export interface QualityCosts {
  prevention: number;
  appraisal: number;
  internalFailure: number;
  externalFailure: number;
}

export interface QualityCostTotals {
  conformance: number;
  poorQuality: number;
  total: number;
}

export function calculateCostOfQuality(costs: QualityCosts): QualityCostTotals {
  const conformance = costs.prevention + costs.appraisal;
  const poorQuality = costs.internalFailure + costs.externalFailure;
  return { conformance, poorQuality, total: conformance + poorQuality };
}
