import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

interface ScreenProps {
  children: ReactNode;
  /** The tab bar covers the bottom inset itself. */
  hasTabBar?: boolean;
}

/** The frame of every screen: background, safe area, keyboard avoidance and the tablet width limit. */
export function Screen({ children, hasTabBar = false }: ScreenProps): ReactNode {
  const { palette } = useAppTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  // The storage banner can push the frame down.
  const frameTop = useSafeAreaFrame().y;
  const insetStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frameTop - insetStyle.paddingBottom}
      style={[styles.background, { backgroundColor: palette.background }]}
    >
      <View style={[styles.content, insetStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
