import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from './Badge';
import { MIN_TARGET_SIZE, RADIUS } from './theme/tokens';
import { Touchable } from './Touchable';

interface LinkChipProps {
  label: string;
  isLocked: boolean;
  onPress: () => void;
}

export function LinkChip({ label, isLocked, onPress }: LinkChipProps): ReactNode {
  return (
    <Touchable
      aria-label={isLocked ? `${label}, locked` : label}
      onPress={onPress}
      style={styles.target}
    >
      <Badge label={label} icon={isLocked ? 'lock-outline' : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
