import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLocalDays, type LocalDate } from '../../core/time';
import { queueAnnouncement } from '../../state/feedback';
import { useAppDispatch } from '../../state/hooks';
import { CalendarDay } from '../../ui/calendar/CalendarDay';
import { MonthCalendar } from '../../ui/calendar/MonthCalendar';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { TextButton } from '../../ui/TextButton';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

const MAX_DAYS_UNTIL_EXAM = 730;

interface ExamDateSheetProps {
  today: LocalDate;
  examDate: LocalDate | null;
  onSelect: (examDate: LocalDate | null) => void;
  onDismiss: () => void;
}

export function ExamDateSheet({
  today,
  examDate,
  onSelect,
  onDismiss,
}: ExamDateSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const maxDate = addLocalDays(today, MAX_DAYS_UNTIL_EXAM);
  return (
    <BottomSheet
      title="Exam date"
      accessory={examDate !== null && <TextButton label="Clear" onPress={() => onSelect(null)} />}
      onDismiss={onDismiss}
    >
      <View style={styles.fullWidth}>
        <MonthCalendar
          hasFixedHeight
          initialDate={examDate !== null && examDate > today ? examDate : today}
          minDate={today}
          maxDate={maxDate}
          onMonthChange={(monthTitle) => dispatch(queueAnnouncement(monthTitle))}
          renderDay={(date) => (
            <CalendarDay
              date={date}
              isToday={date === today}
              mark={date === examDate ? { tone: 'primary', label: 'selected' } : undefined}
              isOutOfRange={date < today || date > maxDate}
              onPress={() => onSelect(date)}
            />
          )}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Inside the margins, seven targets of 48 dp do not fit a phone narrower than 368 dp.
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
});
