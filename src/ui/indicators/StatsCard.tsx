import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export function StatsCard({
  stats,
}: {
  stats: { label: string; value: string | number }[];
}): ReactNode {
  // On a small phone, any enlarged label is wider than an equal share of the card.
  const isTextEnlarged = useAppTheme().textScale > 1;
  return (
    <Card>
      <Row gap="xs" canWrap={isTextEnlarged} style={styles.row}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={isTextEnlarged ? styles.wrappingStat : styles.equalStat}
          >
            <AppText variant="title" align="center">
              {value}
            </AppText>
            <AppText variant="caption" color="secondaryText" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: SPACING.sm },
  equalStat: { flex: 1 },
  wrappingStat: { flexGrow: 1, maxWidth: '100%' },
});
