import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

const MARKER_WIDTH = 6;

/** Each value is in 0..1. */
interface RangeBarProps {
  value: number;
  lowerBound: number;
  upperBound: number;
}

/** A decorative scale with a marker inside an interval. The text beside it states the values. */
export function RangeBar({ value, lowerBound, upperBound }: RangeBarProps): ReactNode {
  const { palette } = useAppTheme();
  const fill = { backgroundColor: palette.primary };
  return (
    <View style={[styles.track, { backgroundColor: palette.outline }]}>
      <View
        style={[
          styles.interval,
          fill,
          { left: `${100 * lowerBound}%`, right: `${100 * (1 - upperBound)}%` },
        ]}
      />
      <View style={[styles.marker, fill, { left: `${100 * value}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, marginVertical: SPACING.xs, borderRadius: RADIUS.pill },
  interval: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.pill, opacity: 0.4 },
  marker: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADIUS.pill,
  },
});
