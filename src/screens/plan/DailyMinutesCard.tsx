import type { ReactNode } from 'react';

import {
  DAILY_MINUTES_STEP,
  MAX_DAILY_MINUTES,
  MIN_DAILY_MINUTES,
  SUGGESTED_DAILY_MINUTES,
} from '../../core/settings';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/controls/Field';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Stepper } from '../../ui/controls/Stepper';

const LABEL = 'Minutes a day';
const MINUTE_CHOICES = [15, SUGGESTED_DAILY_MINUTES, 45, 60].map((value) => ({
  value,
  label: String(value),
}));

interface DailyMinutesCardProps {
  dailyMinutes: number;
  onChange: (dailyMinutes: number) => void;
}

export function DailyMinutesCard({ dailyMinutes, onChange }: DailyMinutesCardProps): ReactNode {
  return (
    <Card gap="md">
      <Field label={LABEL}>
        <Stepper
          valueText={`${dailyMinutes} min`}
          decrement={{
            label: `${DAILY_MINUTES_STEP} minutes less`,
            isDisabled: dailyMinutes <= MIN_DAILY_MINUTES,
            onPress: () => onChange(Math.max(MIN_DAILY_MINUTES, dailyMinutes - DAILY_MINUTES_STEP)),
          }}
          increment={{
            label: `${DAILY_MINUTES_STEP} minutes more`,
            isDisabled: dailyMinutes >= MAX_DAILY_MINUTES,
            onPress: () => onChange(Math.min(MAX_DAILY_MINUTES, dailyMinutes + DAILY_MINUTES_STEP)),
          }}
        />
      </Field>
      <SegmentedControl
        label={LABEL}
        choices={MINUTE_CHOICES}
        selectedValue={dailyMinutes}
        onSelect={onChange}
      />
    </Card>
  );
}
