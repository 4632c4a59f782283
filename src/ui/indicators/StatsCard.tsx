import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Stack';
import { useAppTheme } from '../theme/theme';

export function StatsCard({
  stats,
}: {
  stats: { label: string; value: string | number }[];
}): ReactNode {
  const { hasLargeText } = useAppTheme();
  return (
    <Card>
      <Row canWrap={hasLargeText} style={styles.row}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={hasLargeText ? styles.wrappingStat : styles.equalStat}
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
  row: { alignItems: 'flex-start' },
  equalStat: { flex: 1 },
  wrappingStat: { flexGrow: 1, maxWidth: '100%' },
});
