export interface FmeaRatings {
  severity: number;
  occurrence: number;
  detection: number;
}

export function calculateRpn({ severity, occurrence, detection }: FmeaRatings): number {
  return severity * occurrence * detection;
}
