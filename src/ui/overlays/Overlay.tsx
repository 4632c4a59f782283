import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { Column } from '../Stack';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides `children` from screen readers while an Overlay is open. Paper does that on iOS only. */
function OverlayBackground({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <Column isFlexible collapsable={false} aria-hidden={overlayCount > 0}>
      <SetOverlayCountContext value={setOverlayCount}>{children}</SetOverlayCountContext>
    </Column>
  );
}

/** Holds no state: each render of Portal.Host changes a context, and React then visits every mounted screen. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <Portal.Host>
      <OverlayBackground>{children}</OverlayBackground>
    </Portal.Host>
  );
}

/** Renders `children` above the navigator. They have the theme and the store, but no navigation context. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const setOverlayCount = use(SetOverlayCountContext);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
  return <Portal>{children}</Portal>;
}

/** Takes the height of its content, and scrolls once the overlay reaches the height of the screen. */
export function OverlayScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
