import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DrillItem } from '../../core/content/contentItem';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Stack';
import { getOutlinedStyle } from '../../ui/theme/outlinedStyle';
import { useAppTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { TopicBadge } from '../shared/ItemBadges';

export function DrillStatement({ drill }: { drill: DrillItem }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Column gap="lg" style={[getOutlinedStyle(palette, undefined), styles.card]}>
      <TopicBadge item={drill} />
      <Column gap="md" style={styles.statement}>
        <AppText color="secondaryText">True or false?</AppText>
        <AppText role="heading" variant="title">
          {drill.statement}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.sheet, padding: SPACING.lg },
  statement: { flexGrow: 1, justifyContent: 'center' },
});
