import { useState, type ReactNode } from 'react';

import type { DomainFilter } from '../../core/content/types';
import { STUDY_MODES, type StudyMode } from '../../core/selection/studyPool';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';
import { SessionSetupSheet } from './SessionSetupSheet';

interface StudyModeListProps {
  domainFilter: DomainFilter;
  describeMode: (mode: StudyMode) => string;
}

/** The five modes. Each opens its setup sheet with `domainFilter` selected. */
export function StudyModeList({ domainFilter, describeMode }: StudyModeListProps): ReactNode {
  const [openMode, setOpenMode] = useState<StudyMode | null>(null);
  return (
    <>
      <ListCard>
        {STUDY_MODES.map((mode) => (
          <ListRow
            key={mode}
            icon={STUDY_MODE_DETAILS[mode].icon}
            tone={domainFilter === 'all' ? 'primary' : domainFilter}
            title={STUDY_MODE_DETAILS[mode].title}
            subtitle={describeMode(mode)}
            onPress={() => setOpenMode(mode)}
          />
        ))}
      </ListCard>
      {openMode && (
        <SessionSetupSheet
          mode={openMode}
          initialDomainFilter={domainFilter}
          onDismiss={() => setOpenMode(null)}
        />
      )}
    </>
  );
}
