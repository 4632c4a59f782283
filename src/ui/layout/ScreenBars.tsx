import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../Stack';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

interface BarProps {
  children: ReactNode;
}

export function ScreenHeader({ children }: BarProps): ReactNode {
  return (
    <Row gap="xs" justify="space-between" style={styles.header}>
      {children}
    </Row>
  );
}

/** Fixed controls between the header and a list, such as a search field. */
export function ScreenControls({ children }: BarProps): ReactNode {
  return (
    <Column gap="sm" style={styles.controls}>
      {children}
    </Column>
  );
}

export function ScreenFooter({ children }: BarProps): ReactNode {
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
