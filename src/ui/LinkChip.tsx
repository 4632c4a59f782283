import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useAppTheme } from './theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface LinkChipProps {
  label: string;
  isLocked: boolean;
  onPress: () => void;
}

export function LinkChip({ label, isLocked, onPress }: LinkChipProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Touchable
      aria-label={isLocked ? `${label}, locked` : label}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, { backgroundColor: palette.primaryContainer }]}
      >
        {isLocked && <Icon name="lock-outline" color="primary" size={16} />}
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  chip: { borderRadius: RADIUS.tile, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
