import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { TextButton } from './TextButton';
import type { Tone } from './theme/palettes';
import { useAppTheme } from './theme/theme';
import { RADIUS, SPACING } from './theme/tokens';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** For a notice that stays above the scrolling content, and must leave room for it. */
  isBanner?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  tone = 'primary',
  icon = 'information-outline',
  isBanner = false,
  action,
}: NoticeProps): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const isStacked = hasLargeText && !isBanner;
  const Layout = isStacked ? Column : Row;
  return (
    <Layout
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette[`${tone}Container`] }]}
    >
      {!hasLargeText && <Icon name={icon} color={tone} size={20} />}
      <AppText variant={isBanner ? 'banner' : 'secondary'} color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={tone} />}
    </Layout>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, paddingLeft: SPACING.md },
  message: { flexGrow: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
});
