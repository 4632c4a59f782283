import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { useAnimatedFraction } from './useAnimatedFraction';

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({
  part,
  total,
  tone = 'primary',
}: {
  part: number;
  total: number;
  tone?: Tone;
}): ReactNode {
  const { palette } = useAppTheme();
  const fraction = useAnimatedFraction(part, total);
  // Sliding a full-width bar needs no layout pass, unlike changing its width.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (fraction.get() - 1)}%` }],
  }));
  return (
    <View style={[styles.bar, { backgroundColor: palette.outline }]}>
      <Animated.View style={[styles.bar, { backgroundColor: palette[tone] }, offsetStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
