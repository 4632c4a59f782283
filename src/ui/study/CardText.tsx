import type { ReactNode } from 'react';

import type { CardFaces } from '../../core/content/cardFaces';
import { AppText } from '../AppText';
import { FormulaCard } from '../FormulaCard';
import { Column } from '../Stack';
import { useAppTheme } from '../theme/theme';

const MAX_DISPLAY_TEXT_LENGTH = 36;

export function CardHeadline({ text }: { text: string }): ReactNode {
  const { hasLargeText } = useAppTheme();
  return (
    <AppText variant={hasLargeText || text.length > MAX_DISPLAY_TEXT_LENGTH ? 'title' : 'display'}>
      {text}
    </AppText>
  );
}

/** The answer of a card, under a reminder of its prompt. */
export function CardAnswer({ faces }: { faces: CardFaces }): ReactNode {
  return (
    <Column gap="lg">
      <AppText color="secondaryText">{faces.front}</AppText>
      <CardHeadline text={faces.back} />
      {faces.formula !== undefined && <FormulaCard formula={faces.formula} />}
      {faces.backDetail !== undefined && <AppText variant="lead">{faces.backDetail}</AppText>}
    </Column>
  );
}
