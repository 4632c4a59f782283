import { createContentIndex } from '../../src/core/content/contentIndex';
import type { AnswerResult } from '../../src/core/progress/types';
import { createItemsDraft } from '../../src/core/session/sessionDrafts';
import { createAppStore } from '../../src/state/createAppStore';
import { connectServices } from '../../src/state/lifecycle';
import { selectStorageStatus } from '../../src/state/persistence/storageStatusSlice';
import { revealCard, submitAnswer, undoLastGrade } from '../../src/state/study/answerThunks';
import { prepareDraftContext, startSession } from '../../src/state/study/sessionThunks';
import { selectCurrentSessionItem } from '../../src/state/study/studySelectors';
import type { AppThunk } from '../../src/state/types';
import { selectUserData } from '../../src/state/userData';
import { buildContentPack, buildFlashcard } from '../builders/content';
import type { TestServices } from '../createTestServices';

/** Longer than the double-tap interval. */
const INPUT_INTERVAL_MS = 1000;

export const CARD_IDS = ['card1', 'card2', 'card3'];

const contentIndex = createContentIndex(
  buildContentPack({ flashcards: CARD_IDS.map((id) => buildFlashcard({ id })) }),
);

/** Creates the real Redux store without rendering. The timers of an earlier launch never fire. */
export function launchStore(services: TestServices) {
  jest.clearAllTimers();
  const { dispatch, getState } = createAppStore({ ...services, contentIndex });

  function dispatchInput(thunk: AppThunk<unknown>) {
    services.clock.setNowMs(services.clock.getNowMs() + INPUT_INTERVAL_MS);
    dispatch(thunk);
  }

  function startCardSession(cardIds = CARD_IDS) {
    const cards = cardIds.map((cardId) => contentIndex.itemById.get(cardId));
    dispatchInput(startSession(createItemsDraft(dispatch(prepareDraftContext()), 'mode', cards)));
  }

  /** Does nothing without an active session. */
  function gradeCurrentCard(result: AnswerResult = 'right') {
    const sessionItem = selectCurrentSessionItem(getState());
    if (!sessionItem) return;
    const card = contentIndex.itemById.get(sessionItem.itemId);
    dispatchInput(revealCard(card));
    dispatchInput(submitAnswer(sessionItem, card, result));
  }

  /** Completes a one-card session with a right answer. */
  function answerCard(cardId: string) {
    startCardSession([cardId]);
    gradeCurrentCard();
  }

  /** Applies the fake app store's current result. */
  function refreshEntitlement() {
    const disconnectServices = dispatch(connectServices());
    disconnectServices();
  }

  /** Sends the lifecycle event on which the app saves a snapshot. */
  function moveToBackground() {
    const disconnectServices = dispatch(connectServices());
    services.lifecycle.setForeground(false);
    disconnectServices();
  }

  return {
    dispatch,
    startCardSession,
    gradeCurrentCard,
    answerCard,
    undoGrade: () => dispatchInput(undoLastGrade()),
    refreshEntitlement,
    moveToBackground,
    getUserData: () => selectUserData(getState()),
    getEntitlement: () => getState().entitlement,
    getStatus: () => selectStorageStatus(getState()),
  };
}

export type LaunchedStore = ReturnType<typeof launchStore>;
