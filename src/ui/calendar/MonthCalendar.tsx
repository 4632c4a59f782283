import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLocalMonths, formatMonth, listMonthWeeks, toLocalMonth } from '../../core/calendar';
import type { LocalDate } from '../../core/time';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MAX_WEEK_COUNT = 6;

interface MonthCalendarProps {
  /** A date of the month that is shown first. */
  initialDate: LocalDate;
  /** Paging stops at the months of `minDate` and `maxDate`. */
  minDate: LocalDate;
  maxDate: LocalDate;
  /** Reserves the height of the longest month, so that paging does not move the controls of a sheet. */
  hasFixedHeight?: boolean;
  renderDay: (date: LocalDate) => ReactNode;
  /** Receives the title of the new month, to announce it. */
  onMonthChange: (monthTitle: string) => void;
}

/** A month grid with paging. Each day takes a seventh of the width. */
export function MonthCalendar({
  initialDate,
  minDate,
  maxDate,
  hasFixedHeight = false,
  renderDay,
  onMonthChange,
}: MonthCalendarProps): ReactNode {
  const [month, setMonth] = useState(toLocalMonth(initialDate));

  function changeMonth(monthOffset: number): void {
    const nextMonth = addLocalMonths(month, monthOffset);
    setMonth(nextMonth);
    onMonthChange(formatMonth(nextMonth));
  }

  return (
    <View>
      <Row justify="space-between" style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={month <= toLocalMonth(minDate)}
          onPress={() => changeMonth(-1)}
        />
        <AppText role="heading" variant="button" align="center">
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={month >= toLocalMonth(maxDate)}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="tabBar"
            color="secondaryText"
            align="center"
            style={styles.cell}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={hasFixedHeight && styles.fixedGrid}>
        {listMonthWeeks(month).map((dates, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {dates.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date !== null && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  cell: { flex: 1 },
  fixedGrid: { minHeight: MAX_WEEK_COUNT * MIN_TARGET_SIZE },
});
