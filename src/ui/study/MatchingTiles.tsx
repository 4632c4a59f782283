import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { getOutlinedStyle } from '../theme/outlinedStyle';
import { useAppTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

const SHAKE_OFFSETS = [-10, 9, -6, 4, 0];
const SHAKE_STEP_MS = 55;
const TONE_BY_STATUS = {
  open: undefined,
  selected: 'primary',
  matched: 'success',
  missed: 'error',
} as const;

interface TermTileProps {
  term: string;
  status: 'open' | 'selected' | 'matched';
  onPress: () => void;
}

export function TermTile({ term, status, onPress }: TermTileProps): ReactNode {
  const { palette } = useAppTheme();
  const isMatched = status === 'matched';
  return (
    <Touchable
      role="radio"
      aria-label={isMatched ? `${term}, matched` : term}
      aria-checked={status === 'selected'}
      onPress={isMatched ? undefined : onPress}
      style={[
        styles.term,
        isMatched && styles.matchedTerm,
        getOutlinedStyle(palette, TONE_BY_STATUS[status]),
      ]}
    >
      {isMatched && <Icon name="check" color="success" size={16} />}
      <AppText variant="label" color={isMatched ? 'success' : 'text'}>
        {term}
      </AppText>
    </Touchable>
  );
}

interface DefinitionTileProps {
  term: string;
  definition: string;
  status: 'open' | 'matched' | 'missed';
  onPress: () => void;
}

/** Shows `term` only once it is matched, and shakes on becoming missed. */
export function DefinitionTile({
  term,
  definition,
  status,
  onPress,
}: DefinitionTileProps): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const tone = TONE_BY_STATUS[status];
  const labelPrefixes = { open: '', matched: `Matched with ${term}: `, missed: 'Not a match: ' };
  const isMatched = status === 'matched';
  return (
    <MotiView
      animate={{ translateX: status === 'missed' ? SHAKE_OFFSETS : 0 }}
      transition={{ type: 'timing', duration: SHAKE_STEP_MS }}
    >
      <Touchable
        aria-label={labelPrefixes[status] + definition}
        onPress={isMatched ? undefined : onPress}
        style={[styles.definition, getOutlinedStyle(palette, tone)]}
      >
        <Column isFlexible>
          {tone && (
            <AppText variant="badge" color={tone}>
              {isMatched ? term : 'Not a match'}
            </AppText>
          )}
          <AppText>{definition}</AppText>
        </Column>
        {tone && !hasLargeText && (
          <Icon name={isMatched ? 'check-circle' : 'close-circle'} color={tone} />
        )}
      </Touchable>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  term: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 17,
  },
  // Offsets the width of the check mark, so that the tiles do not move when one is matched.
  matchedTerm: { paddingLeft: 6, paddingRight: 10 },
  definition: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
