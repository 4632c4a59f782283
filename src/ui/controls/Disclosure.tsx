import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

/** A row in a padded Card that expands to show `children`. */
export function Disclosure({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText variant="label">{title}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
    marginHorizontal: -SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
