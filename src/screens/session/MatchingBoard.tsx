import { useState, type ReactNode } from 'react';

import { findTerms } from '../../core/content/contentIndex';
import type { TermItem } from '../../core/content/contentItem';
import type { MatchingRound } from '../../core/session/types';
import { showToast } from '../../state/feedback';
import { useAppDispatch, useContentIndex } from '../../state/hooks';
import { submitMatch } from '../../state/study/answerThunks';
import { acceptInput } from '../../state/study/inputGuard';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { ScreenFooter } from '../../ui/layout/ScreenBars';
import { ScreenBody } from '../../ui/layout/ScreenBody';
import { Column, Row } from '../../ui/Stack';
import { DefinitionTile, TermTile } from '../../ui/study/MatchingTiles';

interface MatchingBoardProps {
  round: MatchingRound;
  matchedIds: string[];
  caption: string;
}

export function MatchingBoard({ round, matchedIds, caption }: MatchingBoardProps): ReactNode {
  const dispatch = useAppDispatch();
  const contentIndex = useContentIndex();
  const [selectedTerm, setSelectedTerm] = useState<TermItem | null>(null);
  const [missedDefinitionId, setMissedDefinitionId] = useState<string | null>(null);

  function selectTerm(term: TermItem): void {
    setSelectedTerm(term);
    setMissedDefinitionId(null);
  }

  function selectDefinition(definitionId: string): void {
    // Pairing clears the selection, so only the hint needs the guard: fast pairing is never blocked.
    const isNewTap = dispatch(acceptInput());
    if (!selectedTerm) {
      if (isNewTap) dispatch(showToast('info', 'Tap a term first'));
      return;
    }
    dispatch(submitMatch(selectedTerm.id, definitionId));
    setMissedDefinitionId(selectedTerm.id === definitionId ? null : definitionId);
    setSelectedTerm(null);
  }

  return (
    <>
      <ScreenBody>
        <Column>
          <AppText variant="badge" color="secondaryText">
            {caption}
          </AppText>
          <AppText role="heading" variant="title">
            {matchedIds.length === round.termIds.length
              ? 'Round complete'
              : 'Tap a term, then its meaning'}
          </AppText>
        </Column>
        <Row canWrap role="radiogroup" aria-label="Terms">
          {findTerms(contentIndex, round.termIds).map((term) => {
            const unmatchedStatus = term === selectedTerm ? 'selected' : 'open';
            return (
              <TermTile
                key={term.id}
                term={term.term}
                status={matchedIds.includes(term.id) ? 'matched' : unmatchedStatus}
                onPress={() => selectTerm(term)}
              />
            );
          })}
        </Row>
        <Divider />
        <Column gap="sm" role="group" aria-label="Definitions">
          {findTerms(contentIndex, round.definitionIds).map(({ id, term, definition }) => {
            const unmatchedStatus = id === missedDefinitionId ? 'missed' : 'open';
            return (
              <DefinitionTile
                key={id}
                term={term}
                definition={definition}
                status={matchedIds.includes(id) ? 'matched' : unmatchedStatus}
                onPress={() => selectDefinition(id)}
              />
            );
          })}
        </Column>
      </ScreenBody>
      {selectedTerm && (
        <ScreenFooter>
          <AppText variant="toolbar" color="primary" align="center">
            Find the meaning of “{selectedTerm.term}”
          </AppText>
        </ScreenFooter>
      )}
    </>
  );
}
