import type { SelfGradedItem } from './contentItem';

export interface CardFaces {
  front: string;
  back: string;
  backDetail?: string;
  formula?: string;
}

export function getCardFaces(item: SelfGradedItem): CardFaces {
  switch (item.type) {
    case 'flashcard':
      return item;
    case 'term':
      return { front: item.term, back: item.definition, backDetail: item.detail };
    case 'metric':
      return { front: item.name, back: item.definition, formula: item.formula };
  }
}

/** Returns the whole back of a card as one text, for a screen reader. */
export function describeCardBack({ back, formula, backDetail }: CardFaces): string {
  return [back, formula, backDetail].filter((text) => text !== undefined).join('\n');
}
