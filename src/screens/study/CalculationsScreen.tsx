import type { ReactNode } from 'react';

import { CALCULATION_CATALOG } from '../../core/calculations/calculationCatalog';
import { listAccessibleCalculationTypes } from '../../core/calculations/calculationEntries';
import { CALCULATION_TYPES } from '../../core/calculations/types';
import { sortBy } from '../../core/collections';
import { createCalculationDraft } from '../../core/session/sessionDrafts';
import { selectIsPremium } from '../../state/entitlement/entitlementSlice';
import { useAppSelector, useContentIndex } from '../../state/hooks';
import { selectCalculationProgress } from '../../state/study/studySelectors';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/lists/ListCard';
import { ListRow } from '../../ui/lists/ListRow';
import { Page } from '../shared/Page';
import { useOpenContent } from '../shared/useOpenContent';
import { useStartSession } from '../shared/useStartSession';

const MIXED_PROBLEM_COUNT = 10;

export function CalculationsScreen(): ReactNode {
  const openContent = useOpenContent();
  const startSession = useStartSession();
  const calculationProgress = useAppSelector(selectCalculationProgress);
  const accessibleTypes = listAccessibleCalculationTypes(
    useContentIndex(),
    useAppSelector(selectIsPremium),
  );
  const rows = CALCULATION_TYPES.map((calculationType) => ({
    calculationType,
    totals: calculationProgress[calculationType],
    isLocked: !accessibleTypes.includes(calculationType),
  }));
  return (
    <Page
      title="Calculations"
      description="Each problem has new numbers and a worked solution. Keep a calculator at hand."
      footer={
        <Button
          icon="shuffle-variant"
          label={`Mixed set · ${MIXED_PROBLEM_COUNT} problems`}
          onPress={() =>
            startSession((context) =>
              createCalculationDraft(context, accessibleTypes, MIXED_PROBLEM_COUNT),
            )
          }
        />
      }
    >
      <ListCard>
        {sortBy(rows, ({ isLocked }) => (isLocked ? 1 : 0)).map(
          ({ calculationType, totals, isLocked }) => (
            <ListRow
              key={calculationType}
              icon="calculator-variant-outline"
              title={CALCULATION_CATALOG[calculationType].title}
              subtitle={
                totals ? `${totals.correctCount} of ${totals.answerCount} correct` : 'Not tried yet'
              }
              isLocked={isLocked}
              onPress={() => openContent({ type: 'calculation', calculationType }, isLocked)}
            />
          ),
        )}
      </ListCard>
    </Page>
  );
}
