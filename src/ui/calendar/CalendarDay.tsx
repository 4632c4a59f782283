import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay, getDayOfMonth } from '../../core/calendar';
import type { LocalDate } from '../../core/time';
import { AppText } from '../AppText';
import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';
import { Touchable } from '../Touchable';

const MARKER_SIZE = 36;

interface CalendarDayProps {
  date: LocalDate;
  isToday: boolean;
  /** Fills the day with `tone`, and appends `label` to its accessible name. */
  mark?: { tone: Tone; label: string };
  /** Dims the day, and disables it when it has `onPress`. */
  isOutOfRange: boolean;
  onPress?: () => void;
}

export function CalendarDay({
  date,
  isToday,
  mark,
  isOutOfRange,
  onPress,
}: CalendarDayProps): ReactNode {
  const { palette } = useAppTheme();
  const label = [formatDay(date), isToday && 'today', mark?.label].filter(Boolean).join(', ');
  const unmarkedColor = isOutOfRange ? 'secondaryText' : 'text';
  const marker = (
    <View
      style={[
        styles.marker,
        mark && { backgroundColor: palette[mark.tone] },
        isToday && { borderColor: palette.text },
      ]}
    >
      <AppText
        variant="toolbar"
        color={mark ? 'onTone' : unmarkedColor}
        style={isOutOfRange && styles.dimmedText}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {marker}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={isOutOfRange ? undefined : onPress}
      style={[styles.day, styles.target, isOutOfRange && styles.disabled]}
    >
      {marker}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 3, alignItems: 'center', justifyContent: 'center' },
  target: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.control },
  disabled: { opacity: 0.5 },
  dimmedText: { fontFamily: FONT_FAMILIES.regular },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
