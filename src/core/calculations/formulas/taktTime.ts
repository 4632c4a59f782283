import { secondsInMinute } from 'date-fns/constants';

export function calculateTaktSeconds(availableMinutes: number, demandCount: number): number {
  return (availableMinutes * secondsInMinute) / demandCount;
}
