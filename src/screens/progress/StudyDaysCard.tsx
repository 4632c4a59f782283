import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../core/format';
import { selectToday } from '../../state/clock';
import { queueAnnouncement } from '../../state/feedback';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectStreakDayCount } from '../../state/progressSelectors';
import { selectDailyActivity } from '../../state/study/studySelectors';
import { CalendarDay } from '../../ui/calendar/CalendarDay';
import { MonthCalendar } from '../../ui/calendar/MonthCalendar';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { SPACING } from '../../ui/theme/tokens';

export function StudyDaysCard(): ReactNode {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const dailyActivity = useAppSelector(selectDailyActivity);
  const streakDayCount = useAppSelector(selectStreakDayCount);
  const studyDates = Object.keys(dailyActivity).sort();
  return (
    <ListCard>
      <ListRow
        icon="fire"
        tone="warning"
        title={
          streakDayCount === 0 ? 'Study today to start a streak' : `${streakDayCount}-day streak`
        }
        subtitle={`${formatCount(studyDates.length, 'study day')} in all`}
      />
      <View style={styles.calendar}>
        <MonthCalendar
          // The tab stays mounted, so a new date must reset the displayed month.
          key={today}
          initialDate={today}
          minDate={studyDates[0] ?? today}
          maxDate={today}
          onMonthChange={(monthTitle) => dispatch(queueAnnouncement(monthTitle))}
          renderDay={(date) => (
            <CalendarDay
              date={date}
              isToday={date === today}
              mark={date in dailyActivity ? { tone: 'success', label: 'studied' } : undefined}
              isOutOfRange={date > today}
            />
          )}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({ calendar: { padding: SPACING.xs, paddingBottom: SPACING.md } });
