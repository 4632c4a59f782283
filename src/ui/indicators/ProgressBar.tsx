import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Deferred } from '../Deferred';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  part: number;
  total: number;
  tone?: Tone;
}

function AnimatedFill({ part, total, tone = 'primary' }: ProgressBarProps): ReactNode {
  const { palette } = useAppTheme();
  const fraction = useAnimatedFraction(part, total);
  // Sliding a full-width bar needs no layout pass, unlike changing its width.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (fraction.get() - 1)}%` }],
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: palette[tone] }, offsetStyle]} />;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar(props: ProgressBarProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: palette.outline }]}>
      {/* The fill grows from zero, so the first frame does not need it. */}
      <Deferred>
        <AnimatedFill {...props} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
