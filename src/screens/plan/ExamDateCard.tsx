import { useState, type ReactNode } from 'react';

import { formatDayOffset } from '../../core/calendar';
import { formatDate } from '../../core/format';
import { countDaysBetween, parseLocalDate, type LocalDate } from '../../core/time';
import { selectToday } from '../../state/clock';
import { useAppSelector } from '../../state/hooks';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { ExamDateSheet } from './ExamDateSheet';

interface ExamDateCardProps {
  examDate: LocalDate | null;
  onChange: (examDate: LocalDate | null) => void;
}

export function ExamDateCard({ examDate, onChange }: ExamDateCardProps): ReactNode {
  const today = useAppSelector(selectToday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(date: LocalDate | null): void {
    setIsSheetOpen(false);
    onChange(date);
  }

  const subtitle =
    examDate === null
      ? 'Optional. Add it when you have one'
      : `${formatDate(parseLocalDate(examDate))} · ${formatDayOffset(countDaysBetween(today, examDate))}`;
  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-blank-outline"
          title="Exam date"
          subtitle={subtitle}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <ExamDateSheet
          today={today}
          examDate={examDate}
          onSelect={handleSelect}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
