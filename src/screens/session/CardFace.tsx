import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Row } from '../../ui/Stack';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { UndoButton } from './UndoButton';

interface CardFaceProps {
  label: string;
  badge: ReactNode;
  /** Shown in the bottom corner, opposite Undo. */
  accessory: ReactNode;
  children: ReactNode;
  onFlip: () => void;
}

export function CardFace({ label, badge, accessory, children, onFlip }: CardFaceProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <View style={styles.badge}>{badge}</View>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint="Flips the card"
        onPress={onFlip}
        style={styles.face}
      >
        {children}
      </Pressable>
      <Row justify="space-between" style={styles.controls}>
        <View>
          <UndoButton />
        </View>
        {accessory}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  badge: { padding: SPACING.lg, paddingBottom: 0 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  controls: { minHeight: MIN_TARGET_SIZE, marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
});
