import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Stack';
import { getOutlinedStyle } from '../theme/outlinedStyle';
import { useAppTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import type { ChoiceGroupProps } from './choice';

export function ChoiceChips<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Row canWrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.value === selectedValue}
          onPress={() => onSelect(choice.value)}
          style={[
            styles.chip,
            getOutlinedStyle(palette, choice.value === selectedValue ? 'primary' : undefined),
          ]}
        >
          {choice.tone && <View style={[styles.dot, { backgroundColor: palette[choice.tone] }]} />}
          <AppText variant="secondary">{choice.label}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
