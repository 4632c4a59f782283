import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Modal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenFooter } from '../layout/ScreenBars';
import { Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { Overlay, OverlayScrollView } from './Overlay';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 200 };

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  /** Shown beside the title, or above `children` when the text is large. */
  accessory?: ReactNode;
  footer?: ReactNode;
  onDismiss: () => void;
}

/** A modal sheet, open while it is mounted. The backdrop, Close, Back and a downward drag dismiss it. */
export function BottomSheet({
  title,
  children,
  accessory,
  footer,
  onDismiss,
}: BottomSheetProps): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const insets = useSafeAreaInsets();
  // On iOS, Paper does not center a surface that only `maxWidth` limits.
  const width = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    },
  });

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.container, { width }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: palette.surface, paddingBottom: insets.bottom },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.dragHandle, { backgroundColor: palette.outline }]} />
              <Row style={styles.titleRow}>
                <Row isFlexible justify="space-between" style={styles.title}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  {!hasLargeText && accessory}
                </Row>
                <IconButton icon="close" label="Close" color="secondaryText" onPress={onDismiss} />
              </Row>
            </View>
          </GestureDetector>
          <OverlayScrollView>
            {hasLargeText && accessory}
            {children}
          </OverlayScrollView>
          {footer && <ScreenFooter>{footer}</ScreenFooter>}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xl },
  container: { maxWidth: '100%', maxHeight: '100%', alignSelf: 'center' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dragHandle: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    alignSelf: 'center',
    marginTop: SPACING.sm,
  },
  title: { gap: 0 },
  titleRow: { gap: 0, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs },
});
