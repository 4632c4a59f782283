import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function StatsCard({
  stats,
}: {
  stats: { label: string; value: string | number }[];
}): ReactNode {
  // On a small phone, any enlarged label is wider than an equal share of the card.
  const isTextEnlarged = useAppTheme().textScale > 1;
  const Layout = isTextEnlarged ? Column : Row;
  return (
    <Card>
      <Layout gap="xs">
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={isTextEnlarged ? styles.statRow : styles.statColumn}
          >
            <AppText
              variant="caption"
              color="secondaryText"
              align={isTextEnlarged ? undefined : 'center'}
            >
              {label}
            </AppText>
            <AppText variant="title" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </Layout>
    </Card>
  );
}

const styles = StyleSheet.create({
  statColumn: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    alignSelf: 'flex-start',
  },
  statRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { flexShrink: 0 },
});
