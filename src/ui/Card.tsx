import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { Column } from './Stack';
import { useAppTheme } from './theme/theme';
import { RADIUS, SPACING } from './theme/tokens';

interface CardProps {
  children: ReactNode;
  gap?: keyof typeof SPACING;
  isFeatured?: boolean;
  /** False for rows that reach the edges of the card. */
  isPadded?: boolean;
}

export function Card({
  children,
  gap = 'sm',
  isFeatured = false,
  isPadded = true,
}: CardProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = isFeatured
    ? { backgroundColor: palette.featured, borderColor: palette.featured }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <PaperCard mode="contained" style={[styles.card, colors]}>
      <Column gap={isPadded ? gap : undefined} style={isPadded ? styles.padded : styles.clipped}>
        {children}
      </Column>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: SPACING.lg },
  clipped: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
