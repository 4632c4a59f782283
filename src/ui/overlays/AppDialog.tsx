import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenFooter } from '../layout/ScreenBars';
import { Column } from '../Stack';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { Overlay, OverlayScrollView } from './Overlay';

const MAX_WIDTH = 358;

interface AppDialogProps {
  title: string;
  message: string;
  children?: ReactNode;
  confirmation?: { label: string; onPress: () => void; variant?: 'destructive'; isBusy?: boolean };
  dismissLabel: string;
  onDismiss: () => void;
}

/** A modal dialog, open while it is mounted. */
export function AppDialog({
  title,
  message,
  children,
  confirmation,
  dismissLabel,
  onDismiss,
}: AppDialogProps): ReactNode {
  // On iOS, Paper applies `maxWidth` to the content but not to its background.
  const width = Math.min(useSafeAreaFrame().width - 2 * SCREEN_MARGIN, MAX_WIDTH);
  return (
    <Overlay>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { width }]}>
        <Column role="alertdialog" aria-label={title} style={styles.content}>
          <OverlayScrollView>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
            {children}
          </OverlayScrollView>
          <ScreenFooter>
            {confirmation && <Button {...confirmation} />}
            <Button
              variant="secondary"
              label={dismissLabel}
              isDisabled={confirmation?.isBusy}
              onPress={onDismiss}
            />
          </ScreenFooter>
        </Column>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '100%',
    flexShrink: 1,
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  content: { flexShrink: 1, padding: SPACING.xs },
});
