import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScreenFooter } from '../layout/ScreenBars';
import { Column } from '../Stack';
import { RADIUS, SPACING } from '../theme/tokens';
import { Overlay, OverlayScrollView } from './Overlay';

interface AppDialogProps {
  title: string;
  message: string;
  children?: ReactNode;
  confirmation?: { label: string; onPress: () => void; variant?: 'destructive' };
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
  return (
    <Overlay>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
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
            <Button variant="secondary" label={dismissLabel} onPress={onDismiss} />
          </ScreenFooter>
        </Column>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '94%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADIUS.sheet,
  },
  content: { flexShrink: 1, padding: SPACING.xs },
});
