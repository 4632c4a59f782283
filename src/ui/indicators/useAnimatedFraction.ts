import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const DURATION_MS = 400;

/** Animates from 0 to `part / total`, and then to each new value. A zero `total` gives 0. */
export function useAnimatedFraction(part: number, total: number): SharedValue<number> {
  const targetFraction = total === 0 ? 0 : part / total;
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(targetFraction, { duration: DURATION_MS }));
  }, [fraction, targetFraction]);
  return fraction;
}
