import { canAccess } from '../access';
import { CALCULATION_CATALOG } from './calculationCatalog';
import { CALCULATION_TYPES, type CalculationType } from './types';
import type { ContentIndex } from '../content/contentIndex';

/** A calculation type is accessible when its reference entry is. */
export function listAccessibleCalculationTypes(
  contentIndex: ContentIndex,
  isPremium: boolean,
): CalculationType[] {
  return CALCULATION_TYPES.filter((calculationType) => {
    const entry = contentIndex.itemById.get(CALCULATION_CATALOG[calculationType].entryId);
    return entry !== undefined && canAccess(entry, isPremium);
  });
}

export function findCalculationType(entryId: string): CalculationType | undefined {
  return CALCULATION_TYPES.find(
    (calculationType) => CALCULATION_CATALOG[calculationType].entryId === entryId,
  );
}
