import type { ReactNode } from 'react';

import { TEXT_SCALES, type Settings } from '../../core/settings';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings, settingsChanged } from '../../state/settings';
import { Card } from '../../ui/Card';
import type { Choice } from '../../ui/controls/choice';
import { Field } from '../../ui/controls/Field';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { SectionHeading } from '../../ui/layout/Headings';
import { ListCard } from '../../ui/lists/ListCard';
import { SwitchRow } from '../../ui/lists/SwitchRow';

const THEME_CHOICES: Choice<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const TEXT_SCALE_CHOICES: Choice<number>[] = TEXT_SCALES.map((value) => ({
  value,
  label: `${Math.round(value * 100)}%`,
}));

export function AppearanceSection(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <SectionHeading title="Look and feel" />
      <Card gap="lg">
        <Field label="Theme">
          <SegmentedControl
            label="Theme"
            choices={THEME_CHOICES}
            selectedValue={settings.theme}
            onSelect={(theme) => dispatch(settingsChanged({ theme }))}
          />
        </Field>
        <Field label="Text size">
          <SegmentedControl
            label="Text size"
            choices={TEXT_SCALE_CHOICES}
            selectedValue={settings.textScale}
            onSelect={(textScale) => dispatch(settingsChanged({ textScale }))}
          />
        </Field>
      </Card>
      <ListCard>
        <SwitchRow
          icon="vibrate"
          title="Haptics"
          isOn={settings.areHapticsEnabled}
          onChange={(areHapticsEnabled) => dispatch(settingsChanged({ areHapticsEnabled }))}
        />
      </ListCard>
    </>
  );
}
