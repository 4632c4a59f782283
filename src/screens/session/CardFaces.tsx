import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { describeCardBack, getCardFaces } from '../../core/content/cardFaces';
import type { SelfGradedItem } from '../../core/content/contentItem';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Stack';
import { CardAnswer, CardHeadline } from '../../ui/study/CardText';
import { TextButton } from '../../ui/TextButton';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { DomainBadge, TopicBadge } from '../shared/ItemBadges';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { UndoButton } from './UndoButton';

const ENTRY_QUESTION = 'What does this mean?';

interface CardFaceProps {
  label: string;
  badge: ReactNode;
  /** Shown in the bottom corner, opposite Undo. */
  accessory: ReactNode;
  children: ReactNode;
  onFlip: () => void;
}

function CardFace({ label, badge, accessory, children, onFlip }: CardFaceProps): ReactNode {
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

interface ItemFaceProps {
  item: SelfGradedItem;
  onFlip: () => void;
}

export function CardFront({ item, onFlip }: ItemFaceProps): ReactNode {
  const { front } = getCardFaces(item);
  const isEntry = item.type !== 'flashcard';
  return (
    <CardFace
      label={`Card front: ${isEntry ? `${ENTRY_QUESTION} ` : ''}${front}`}
      badge={<DomainBadge item={item} />}
      accessory={<TextButton label="Tap to flip" color="secondaryText" onPress={onFlip} />}
      onFlip={onFlip}
    >
      {isEntry && <AppText color="secondaryText">{ENTRY_QUESTION}</AppText>}
      <CardHeadline text={front} />
    </CardFace>
  );
}

export function CardBack({ item, onFlip }: ItemFaceProps): ReactNode {
  const faces = getCardFaces(item);
  return (
    <CardFace
      label={`Card back: ${faces.front} ${describeCardBack(faces)}`}
      badge={<TopicBadge item={item} />}
      accessory={<ReportProblemButton isCompact item={item} />}
      onFlip={onFlip}
    >
      <CardAnswer faces={faces} />
    </CardFace>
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
