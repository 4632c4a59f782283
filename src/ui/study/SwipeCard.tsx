import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { AnswerResult } from '../../core/progress/types';
import { Badge } from '../Badge';
import { Deferred } from '../Deferred';
import { useAppTheme } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

const GRADE_DISTANCE = 100;
/** `velocityX` multiplied by this duration is added to the drag distance. */
const VELOCITY_PROJECTION_SECONDS = 0.08;
const EXIT_DISTANCE = 700;
const EXIT_TIMING = { duration: 160 };
const ROTATION_DEGREES_PER_DP = 0.04;
const GRADE_HINTS = {
  right: { label: 'Knew it', tone: 'success', direction: 1, alignItems: 'flex-start' },
  wrong: { label: 'Review again', tone: 'warning', direction: -1, alignItems: 'flex-end' },
} as const;

interface SwipeCardProps {
  children: ReactNode;
  isEnabled: boolean;
  /** The number of cards drawn behind this one. At most two are visible. */
  remainingCount: number;
  /** Returns whether the grade was accepted. Otherwise the card returns to the center. */
  onGrade: (result: AnswerResult) => boolean;
}

function GradeHint({
  result,
  offsetX,
}: {
  result: AnswerResult;
  offsetX: SharedValue<number>;
}): ReactNode {
  const { palette } = useAppTheme();
  const { label, tone, direction, alignItems } = GRADE_HINTS[result];
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (direction * offsetX.get()) / GRADE_DISTANCE)),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.hint, { borderColor: palette[tone], alignItems }, opacityStyle]}
    >
      <Badge label={label} tone={tone} variant="toolbar" />
    </Animated.View>
  );
}

/** A card that follows a horizontal drag and is graded by a swipe. A vertical drag is left to its content. */
export function SwipeCard({
  children,
  isEnabled,
  remainingCount,
  onGrade,
}: SwipeCardProps): ReactNode {
  const { palette } = useAppTheme();
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * ROTATION_DEGREES_PER_DP}deg` },
    ],
  }));

  function finishSwipe(result: AnswerResult): void {
    if (!onGrade(result)) offsetX.set(withSpring(0));
  }

  const swipeGesture = usePanGesture({
    testID: isEnabled ? 'cardSwipe' : 'disabledCardSwipe',
    enabled: isEnabled,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, translationY, velocityX, canceled }) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (canceled || Math.abs(projectedX) < Math.max(GRADE_DISTANCE, Math.abs(translationY))) {
        offsetX.set(withSpring(0));
        return;
      }
      offsetX.set(
        withTiming(Math.sign(projectedX) * EXIT_DISTANCE, EXIT_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(finishSwipe, projectedX > 0 ? 'right' : 'wrong');
        }),
      );
    },
  });

  const rearColors = { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <View style={styles.stack}>
      {remainingCount > 1 && <View style={[styles.rearCard, styles.thirdCard, rearColors]} />}
      {remainingCount > 0 && <View style={[styles.rearCard, styles.secondCard, rearColors]} />}
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={[styles.card, dragStyle]}>
          {children}
          <Deferred>
            <GradeHint result="right" offsetX={offsetX} />
            <GradeHint result="wrong" offsetX={offsetX} />
          </Deferred>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xl,
  },
  card: { flex: 1 },
  rearCard: { position: 'absolute', top: SPACING.xl, borderWidth: 1, borderRadius: RADIUS.sheet },
  secondCard: { left: 12, right: 12, bottom: -9, opacity: 0.8 },
  thirdCard: { left: 24, right: 24, bottom: -18, opacity: 0.5 },
  hint: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    paddingTop: 64,
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'none',
  },
});
