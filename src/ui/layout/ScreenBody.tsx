import { createContext, use, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** The share of the viewport that stays above content that scrolls into view. */
const TARGET_OFFSET_RATIO = 0.65;

const ScrollToContext = createContext<((offsetY: number) => void) | null>(null);

/** The scrolling part of a screen. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function scrollToOffset(offsetY: number): void {
    const y = Math.max(0, offsetY - viewportHeightRef.current * TARGET_OFFSET_RATIO);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
      }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <ScrollToContext value={scrollToOffset}>{children}</ScrollToContext>
    </ScrollView>
  );
}

/** Scrolls to `children` once, when they appear. It must be a direct child of ScreenBody. */
export function ScrollIntoView({ children }: { children: ReactNode }): ReactNode {
  const scrollToOffset = use(ScrollToContext);
  const hasScrolledRef = useRef(false);

  function handleLayout(event: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) scrollToOffset?.(event.nativeEvent.layout.y);
    hasScrolledRef.current = true;
  }

  return <View onLayout={handleLayout}>{children}</View>;
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
