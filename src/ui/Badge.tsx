import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import type { Tone } from './theme/palettes';
import { getFontStyle, useAppTheme } from './theme/theme';
import { RADIUS, SPACING } from './theme/tokens';

const ICON_SIZE_EM = 1.1;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  variant?: 'badge' | 'toolbar';
}

export function Badge({ label, tone = 'primary', icon, variant = 'badge' }: BadgeProps): ReactNode {
  const { palette, textScale } = useAppTheme();
  const iconSize = ICON_SIZE_EM * getFontStyle(variant, textScale).fontSize;
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: palette[`${tone}Container`] }]}>
        {icon && <Icon name={icon} color={tone} size={iconSize} />}
        <AppText variant={variant} color={tone} style={variant === 'toolbar' && styles.counter}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  counter: { fontVariant: ['tabular-nums'] },
  badge: {
    flexShrink: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
