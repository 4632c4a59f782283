import type { ReactNode } from 'react';

import { formatTimeOfDay, shiftTimeOfDay, type TimeOfDay } from '../../core/timeOfDay';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/controls/ChoiceChips';
import { Field } from '../../ui/controls/Field';
import { Stepper } from '../../ui/controls/Stepper';
import { BottomSheet } from '../../ui/overlays/BottomSheet';

const STEP_MINUTES = 15;
const TIME_CHOICES = ['06:00', '08:00', '10:00', '12:00', '15:00', '17:00', '19:00', '21:00'].map(
  (value) => ({ value, label: formatTimeOfDay(value) }),
);

interface ReminderTimeSheetProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  onDismiss: () => void;
}

export function ReminderTimeSheet({
  time,
  onChange,
  onDismiss,
}: ReminderTimeSheetProps): ReactNode {
  return (
    <BottomSheet
      title="Reminder time"
      footer={<Button label="OK" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Stepper
        valueText={formatTimeOfDay(time)}
        decrement={{
          label: `${STEP_MINUTES} minutes earlier`,
          onPress: () => onChange(shiftTimeOfDay(time, -STEP_MINUTES)),
        }}
        increment={{
          label: `${STEP_MINUTES} minutes later`,
          onPress: () => onChange(shiftTimeOfDay(time, STEP_MINUTES)),
        }}
      />
      <Field label="Jump to">
        <ChoiceChips
          label="Jump to"
          choices={TIME_CHOICES}
          selectedValue={time}
          onSelect={onChange}
        />
      </Field>
    </BottomSheet>
  );
}
