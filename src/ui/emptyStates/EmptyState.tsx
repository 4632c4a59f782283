import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  return (
    <Column gap="xl" style={[styles.container, !hasLargeText && styles.inset]}>
      {illustration}
      <Column gap="sm">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingBottom: SPACING.xxl,
  },
  inset: { paddingHorizontal: SPACING.xl },
});
