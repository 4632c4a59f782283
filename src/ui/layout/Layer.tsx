import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayerProps extends Pick<ViewProps, 'role' | 'children'> {
  isVisible: boolean;
}

/** Fills its parent. While hidden it stays laid out, but takes no touches and is not read aloud. */
export function Layer({ isVisible, ...viewProps }: LayerProps): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[styles.layer, !isVisible && styles.hidden]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: 1 },
  hidden: { opacity: 0, zIndex: 0, pointerEvents: 'none' },
});
