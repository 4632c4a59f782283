import { shuffle } from 'simple-statistics';

import {
  CALCULATION_CATALOG,
  generateCalculationProblem,
} from '../calculations/calculationCatalog';
import type { CalculationType } from '../calculations/types';
import type { ContentIndex } from '../content/contentIndex';
import type { ContentItem } from '../content/contentItem';
import { STORED_OPTION_ORDER } from '../content/displayedOptions';
import { drawSeed, type RandomSource } from '../random';
import type { MatchingRound, SessionItem } from './types';

export function drawOptionOrder(random: RandomSource): number[] {
  return shuffle(STORED_OPTION_ORDER, random);
}

export function createSessionItem(item: ContentItem, random: RandomSource): SessionItem {
  return item.type === 'question'
    ? { itemId: item.id, optionOrder: drawOptionOrder(random) }
    : { itemId: item.id };
}

export function createCalculationItem(
  calculationType: CalculationType,
  random: RandomSource,
): SessionItem {
  const seed = drawSeed(random);
  return {
    itemId: `${calculationType}-${seed}`,
    optionOrder: drawOptionOrder(random),
    calculation: { calculationType, seed },
  };
}

export function listRoundItems(rounds: MatchingRound[]): SessionItem[] {
  return rounds.flatMap(({ termIds }) => termIds.map((itemId) => ({ itemId })));
}

/**
 * Returns the content of `sessionItem`, or undefined when the pack no longer has it. A calculation
 * becomes a question with the domain, topic and access of its reference entry.
 */
export function resolveSessionItem(
  contentIndex: ContentIndex,
  { itemId, calculation }: SessionItem,
): ContentItem | undefined {
  if (!calculation) return contentIndex.itemById.get(itemId);
  const entry = contentIndex.itemById.get(CALCULATION_CATALOG[calculation.calculationType].entryId);
  if (!entry) return undefined;
  return {
    ...generateCalculationProblem(calculation.calculationType, calculation.seed),
    type: 'question',
    id: itemId,
    domainId: entry.domainId,
    topic: entry.topic,
    isPreview: entry.isPreview,
    cognitiveLevel: 'apply',
    relatedEntryIds: [entry.id],
  };
}
