import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

interface TextEquivalentProps {
  paragraphs: string[];
}

export function TextEquivalent({ paragraphs }: TextEquivalentProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? 'Hide text' : 'Show as text';
  return (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" size={20} />
      </Touchable>
      {isExpanded &&
        paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="secondary" color="secondaryText">
            {paragraph}
          </AppText>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    // The target extends into the card's spacing, so that its text aligns with the figure.
    margin: -SPACING.sm,
    padding: SPACING.sm,
  },
});
