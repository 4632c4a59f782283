import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRODUCT_KINDS } from '../../core/entitlement/types';
import { Column } from '../../ui/Stack';
import { getOutlinedStyle } from '../../ui/theme/outlinedStyle';
import { useAppTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

/** Reserves the space of the product options while their prices load. */
export function ProductPlaceholders(): ReactNode {
  const { palette } = useAppTheme();
  const lineStyle = [styles.line, { backgroundColor: palette.outline }];
  return PRODUCT_KINDS.map((kind) => (
    <Column key={kind} gap="md" style={[styles.option, getOutlinedStyle(palette, undefined)]}>
      <View style={[lineStyle, styles.title]} />
      <View style={[lineStyle, styles.detail]} />
    </Column>
  ));
}

const styles = StyleSheet.create({
  option: { height: 68, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  line: { height: 10, borderRadius: RADIUS.pill },
  title: { width: '30%' },
  detail: { width: '55%' },
});
