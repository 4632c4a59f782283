import type { ReactNode } from 'react';

import { formatTimeOfDay, shiftTimeOfDay, type TimeOfDay } from '../../core/timeOfDay';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/controls/Field';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Stepper } from '../../ui/controls/Stepper';
import { BottomSheet } from '../../ui/overlays/BottomSheet';

const STEP_MINUTES = 15;
const PRESET_GROUPS = [
  {
    label: 'Morning',
    choices: [
      { value: '06:00', label: '6 AM' },
      { value: '08:00', label: '8 AM' },
      { value: '10:00', label: '10 AM' },
      { value: '12:00', label: 'Noon' },
    ],
  },
  {
    label: 'Afternoon and evening',
    choices: [
      { value: '15:00', label: '3 PM' },
      { value: '17:00', label: '5 PM' },
      { value: '19:00', label: '7 PM' },
      { value: '21:00', label: '9 PM' },
    ],
  },
];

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
      {PRESET_GROUPS.map(({ label, choices }) => (
        <Field key={label} label={label}>
          <SegmentedControl
            label={label}
            choices={choices}
            selectedValue={time}
            onSelect={onChange}
          />
        </Field>
      ))}
    </BottomSheet>
  );
}
