export function calculateDpu(defectCount: number, unitCount: number): number {
  return defectCount / unitCount;
}

export function calculateDpmo(
  defectCount: number,
  unitCount: number,
  opportunitiesPerUnit: number,
): number {
  return (defectCount * 1_000_000) / (unitCount * opportunitiesPerUnit);
}
