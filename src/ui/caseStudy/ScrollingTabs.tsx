import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Column } from '../Stack';
import { useLayoutWidth } from '../useLayoutWidth';
import { OverflowHint } from './OverflowHint';

/** An overflow of up to this width hides only the padding of a tab. */
const OVERFLOW_TOLERANCE = 8;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScrollingTabsProps {
  tabs: ReactNode[];
  /** The index into `tabs` to scroll to the center, or -1 to keep the scroll offset. */
  selectedIndex: number;
}

/** A horizontally scrolling row of tabs, with a hint at each edge that hides more of them. */
export function ScrollingTabs({ tabs, selectedIndex }: ScrollingTabsProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const tabCentersRef = useRef(new Map<number, number>());
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, handleLayout] = useLayoutWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [offsetX, setOffsetX] = useState(0);

  useEffect(() => {
    const centerX = tabCentersRef.current.get(selectedIndex);
    if (centerX === undefined) return;
    const x = Math.max(0, centerX - viewportWidth / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, viewportWidth, isMotionReduced]);

  function saveTabCenter(index: number, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    tabCentersRef.current.set(index, layout.x + layout.width / 2);
  }

  return (
    <Column isFlexible onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setOffsetX(event.nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.growing}
      >
        {tabs.map((tab, index) => (
          <View
            key={index}
            onLayout={(event) => saveTabCenter(index, event)}
            style={styles.growing}
          >
            {tab}
          </View>
        ))}
      </ScrollView>
      {offsetX > OVERFLOW_TOLERANCE && <OverflowHint edge="left" />}
      {contentWidth - viewportWidth - offsetX > OVERFLOW_TOLERANCE && <OverflowHint edge="right" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
