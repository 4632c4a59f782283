import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { ScreenHeader } from '../../ui/layout/ScreenBars';
import { Column, Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme/tokens';
import { useAppNavigation } from '../navigation';

interface SessionHeaderProps {
  position: number;
  total: number;
  /** The trailing controls. */
  children: ReactNode;
}

export function SessionHeader({ position, total, children }: SessionHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader>
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      <Row
        isFlexible
        gap="md"
        accessible
        role="progressbar"
        aria-label={`${position} of ${total}`}
        style={styles.progress}
      >
        <Column isFlexible>
          <ProgressBar part={position} total={total} />
        </Column>
        <AppText variant="toolbar" color="secondaryText">
          {position} / {total}
        </AppText>
      </Row>
      {children}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { paddingRight: SPACING.sm },
});
