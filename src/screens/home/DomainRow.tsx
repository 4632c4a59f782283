import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../core/format';
import type { DomainStats } from '../../core/progress/stats';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { AccuracyText, describeAccuracy } from '../../ui/indicators/AccuracyText';
import { RowFrame } from '../../ui/lists/RowFrame';
import { Column, Row } from '../../ui/Stack';
import { DOMAIN_ICONS } from '../../ui/theme/domainIcons';
import { useAppTheme } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { useAppNavigation } from '../navigation';

/** The width of the weight bar, as a percentage of the row, for a weight of 1. */
const FULL_WEIGHT_WIDTH_PERCENT = 180;

export function DomainRow({ stats }: { stats: DomainStats }): ReactNode {
  const { domain } = stats;
  const navigation = useAppNavigation();
  const { palette, hasLargeText } = useAppTheme();
  const weightText = `${formatPercent(domain.weight, 1)} of exam`;
  const WeightLayout = hasLargeText ? Column : Row;
  return (
    <RowFrame
      label={`${domain.name}, ${weightText}, ${describeAccuracy(stats)}`}
      leading={<IconTile icon={DOMAIN_ICONS[domain.id]} tone={domain.id} />}
      trailing={<AccuracyText stats={stats} />}
      onPress={() => navigation.navigate('DomainDetail', { domainId: domain.id })}
    >
      <AppText variant="label">{domain.name}</AppText>
      <WeightLayout gap="sm">
        <View
          style={[
            styles.weightBar,
            {
              width: `${domain.weight * FULL_WEIGHT_WIDTH_PERCENT}%`,
              backgroundColor: palette[domain.id],
            },
          ]}
        />
        <AppText variant="caption" color="secondaryText" style={styles.weightText}>
          {weightText}
        </AppText>
      </WeightLayout>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  weightBar: { flexShrink: 1, height: 6, borderRadius: RADIUS.pill },
  weightText: { flexShrink: 0 },
});
