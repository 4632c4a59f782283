import { useState, type ReactNode } from 'react';

import { filterAccessible } from '../../core/access';
import type { DomainFilter } from '../../core/content/types';
import { formatMinutes } from '../../core/format';
import { getMinimumPoolSize, listStudyPool, type StudyMode } from '../../core/selection/studyPool';
import { estimateDurationMs } from '../../core/session/pace';
import { createModeDraft } from '../../core/session/sessionDrafts';
import { useAppSelector, useContentSelector } from '../../state/hooks';
import { selectPace, selectStudyContext } from '../../state/study/studySelectors';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/controls/Field';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { BottomSheet } from '../../ui/overlays/BottomSheet';
import { TextButton } from '../../ui/TextButton';
import { useAppNavigation, type BrowseMode } from '../navigation';
import { DomainChips } from '../shared/DomainChips';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';
import { useStartSession } from '../shared/useStartSession';
import { PoolNotice } from './PoolNotice';

const DEFAULT_LENGTH = 10;
const LENGTH_CHOICES = [
  { value: 5, label: '5' },
  { value: 10, label: '10' },
  { value: 20, label: '20' },
  { value: Infinity, label: 'All' },
];

interface SessionSetupSheetProps {
  mode: StudyMode;
  initialDomainFilter: DomainFilter;
  onDismiss: () => void;
}

export function SessionSetupSheet({
  mode,
  initialDomainFilter,
  onDismiss,
}: SessionSetupSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  const context = useContentSelector(selectStudyContext);
  const pace = useAppSelector(selectPace);
  const [domainFilter, setDomainFilter] = useState(initialDomainFilter);
  const [length, setLength] = useState(DEFAULT_LENGTH);

  const { title, itemNoun } = STUDY_MODE_DETAILS[mode];
  const pool = listStudyPool(context, mode, domainFilter);
  const accessibleItems = filterAccessible(pool, context.isPremium);
  const canStart = accessibleItems.length >= getMinimumPoolSize(mode);
  const durationMs =
    estimateDurationMs(accessibleItems, pace) * Math.min(1, length / accessibleItems.length);

  function handleStart(): void {
    onDismiss();
    startSession((draftContext) => createModeDraft(draftContext, { mode, domainFilter, length }));
  }

  function openBrowseList(browseMode: BrowseMode): void {
    onDismiss();
    navigation.navigate('Browse', { mode: browseMode, domainFilter });
  }

  function openPaywall(): void {
    onDismiss();
    navigation.navigate('Paywall', {});
  }

  return (
    <BottomSheet
      title={title}
      accessory={
        mode !== 'match' &&
        mode !== 'review' && (
          <TextButton
            label="Browse"
            accessibilityLabel={`Browse ${itemNoun}s`}
            onPress={() => openBrowseList(mode)}
          />
        )
      }
      footer={
        <Button
          label={canStart ? `Start · about ${formatMinutes(durationMs)}` : 'Start'}
          isDisabled={!canStart}
          onPress={handleStart}
        />
      }
      onDismiss={onDismiss}
    >
      <DomainChips domainFilter={domainFilter} onChange={setDomainFilter} />
      <Field label="Length">
        <SegmentedControl
          label="Length"
          choices={LENGTH_CHOICES}
          selectedValue={length}
          onSelect={setLength}
        />
      </Field>
      <PoolNotice
        mode={mode}
        domainFilter={domainFilter}
        length={length}
        poolCount={pool.length}
        accessibleCount={accessibleItems.length}
        onUnlock={openPaywall}
      />
    </BottomSheet>
  );
}
