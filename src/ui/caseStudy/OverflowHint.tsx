import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { useAppTheme } from '../theme/theme';

const GRADIENT_DIRECTIONS = {
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
};

/** A fade and a chevron over the `edge` of a tab track that has more tabs. Touches reach the tabs under it. */
export function OverflowHint({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const trackColor = useAppTheme().palette.outline;
  const transparentTrackColor = `${trackColor}00`;
  return (
    <LinearGradient
      colors={[trackColor, transparentTrackColor]}
      locations={[0.55, 1]}
      {...GRADIENT_DIRECTIONS[edge]}
      style={[styles.hint, styles[edge]]}
    >
      <Icon name={`chevron-${edge}`} color="primary" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 36,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
});
