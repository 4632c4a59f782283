import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../AppText';
import { useAppTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import type { ChoiceGroupProps } from './choice';

const TRACK_INSET = 3;

interface SegmentProps {
  label: string;
  role: 'radio' | 'tab';
  isSelected: boolean;
  onPress: () => void;
}

export function Segment({ label, role, isSelected, onPress }: SegmentProps): ReactNode {
  const { palette } = useAppTheme();
  const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable role={role} {...state} onPress={onPress} style={styles.target}>
      {/* Android drops the radius of a flattened view that later gains a background. */}
      <View
        collapsable={false}
        style={[
          styles.segment,
          role === 'tab' && styles.tab,
          isSelected && { backgroundColor: palette.surface },
        ]}
      >
        <AppText variant="toolbar" color={isSelected ? 'text' : 'secondaryText'} align="center">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function SegmentTrack(viewProps: ViewProps): ReactNode {
  const { palette } = useAppTheme();
  return <View {...viewProps} style={[styles.track, { backgroundColor: palette.outline }]} />;
}

export function SegmentedControl<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <SegmentTrack role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Segment
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          isSelected={choice.value === selectedValue}
          onPress={() => onSelect(choice.value)}
        />
      ))}
    </SegmentTrack>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, overflow: 'hidden' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    padding: TRACK_INSET,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_INSET,
  },
  tab: { paddingHorizontal: SPACING.sm },
});
