import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../AppText';
import { Deferred } from '../Deferred';
import type { Tone } from '../theme/palettes';
import { getFontStyle, useAppTheme } from '../theme/theme';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_RING_SCALE = 1.5;
const RING_SIZES = {
  small: { diameter: 88, strokeWidth: 7, valueVariant: 'stem' },
  large: { diameter: 148, strokeWidth: 11, valueVariant: 'display' },
} as const;
const FEATURED_COLORS = {
  arc: 'featuredAccent',
  track: 'featuredTrack',
  value: 'onFeatured',
  caption: 'onFeaturedSecondary',
} as const;

interface ProgressRingProps {
  part: number;
  total: number;
  value: string;
  caption: string;
  size: keyof typeof RING_SIZES;
  tone: Tone | 'featured';
}

interface RingDrawingProps {
  part: number;
  total: number;
  diameter: number;
  strokeWidth: number;
  trackColor: string;
  arcColor: string;
}

function RingDrawing({
  part,
  total,
  diameter,
  strokeWidth,
  trackColor,
  arcColor,
}: RingDrawingProps): ReactNode {
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = useAnimatedFraction(part, total);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  return (
    <Svg width={diameter} height={diameter} style={styles.drawing}>
      <Circle {...circle} stroke={trackColor} />
      {part > 0 && (
        <AnimatedCircle
          {...circle}
          stroke={arcColor}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      )}
    </Svg>
  );
}

export function ProgressRing({
  part,
  total,
  value,
  caption,
  size,
  tone,
}: ProgressRingProps): ReactNode {
  const { palette, textScale } = useAppTheme();
  const colors =
    tone === 'featured'
      ? FEATURED_COLORS
      : ({ arc: tone, track: 'outline', value: 'text', caption: 'secondaryText' } as const);
  const scale = Math.min(textScale, MAX_RING_SCALE);
  const { strokeWidth, valueVariant } = RING_SIZES[size];
  const diameter = RING_SIZES[size].diameter * scale;
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${caption}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Deferred>
        <RingDrawing
          part={part}
          total={total}
          diameter={diameter}
          strokeWidth={strokeWidth}
          trackColor={palette[colors.track]}
          arcColor={palette[colors.arc]}
        />
      </Deferred>
      <AppText color={colors.value} style={getFontStyle(valueVariant, scale)}>
        {value}
      </AppText>
      <AppText color={colors.caption} style={getFontStyle('caption', scale)}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
