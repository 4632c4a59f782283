import type { ReactNode } from 'react';

import { createModeDraft, QUICK_SESSION_LENGTH } from '../../core/session/sessionDrafts';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { useAppTheme } from '../../ui/theme/theme';
import { STUDY_MODE_DETAILS } from '../shared/studyModes';
import { useStartSession } from '../shared/useStartSession';

const SHORTCUTS = [
  { mode: 'card', label: `${QUICK_SESSION_LENGTH} flashcards` },
  { mode: 'tf', label: `${QUICK_SESSION_LENGTH} drills` },
] as const;

export function SessionShortcuts(): ReactNode {
  const startSession = useStartSession();
  const { hasLargeText } = useAppTheme();
  const Layout = hasLargeText ? Column : Row;
  return (
    <Layout gap="sm">
      {SHORTCUTS.map(({ mode, label }) => (
        <Button
          key={mode}
          isFlexible={!hasLargeText}
          variant="secondary"
          icon={STUDY_MODE_DETAILS[mode].icon}
          label={label}
          onPress={() =>
            startSession((context) =>
              createModeDraft(context, { mode, domainFilter: 'all', length: QUICK_SESSION_LENGTH }),
            )
          }
        />
      ))}
    </Layout>
  );
}
