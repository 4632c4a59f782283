import { describeCardBack, getCardFaces } from '../../core/content/cardFaces';
import { getItemMode, type ContentItem, type SelfGradedItem } from '../../core/content/contentItem';
import {
  describeResult,
  gradeResponse,
  toAnswerResult,
  type ItemResponse,
} from '../../core/session/grading';
import type { SessionItem } from '../../core/session/types';
import { getElapsedMs } from '../../core/stopwatch';
import { toLocalDate, toTimestamp } from '../../core/time';
import { giveFeedback } from '../feedback';
import type { AppThunk } from '../types';
import { getActivityMode, type SubmittedAnswer } from './answerReducers';
import { acceptInput } from './inputGuard';
import {
  cardRevealed,
  itemStopwatchRestarted,
  selectFeedbackItemId,
  selectIsCardRevealed,
} from './sessionViewSlice';
import { selectActiveSession, selectIsCurrentItem, selectLastSession } from './studySelectors';
import {
  answerSubmitted,
  feedbackRead,
  gradeUndone,
  matchMissed,
  sessionFinishedEarly,
} from './studySlice';

type GradedAnswer = Pick<
  SubmittedAnswer,
  'sessionItem' | 'mode' | 'result' | 'selectedIndex' | 'isSelfGraded'
>;

/** Restarts the item stopwatch, and returns the foreground time that it had measured. */
function restartItemStopwatch(): AppThunk<number> {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const elapsedMs = getElapsedMs(getState().sessionView.itemStopwatch, nowMs);
    dispatch(itemStopwatchRestarted(nowMs));
    return elapsedMs;
  };
}

function saveAnswer(answer: GradedAnswer): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    if (!session) return;
    const nowMs = clock.getNowMs();
    const msTaken = dispatch(restartItemStopwatch());
    dispatch(
      answerSubmitted({
        ...answer,
        sessionId: session.id,
        msTaken,
        answeredAt: toTimestamp(nowMs),
        date: toLocalDate(nowMs),
      }),
    );
  };
}

/**
 * Grades and saves `response`. Returns false for a double tap, for a card that was not flipped, and
 * for the hidden next item, which a hardware keyboard can reach on Android.
 */
export function submitAnswer(
  sessionItem: SessionItem,
  item: ContentItem,
  response: ItemResponse,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (!selectIsCurrentItem(getState(), item.id)) return false;
    const isSelfGraded = item.type !== 'question' && item.type !== 'drill';
    if (isSelfGraded && !selectIsCardRevealed(getState())) return false;
    if (!dispatch(acceptInput())) return false;

    const result = gradeResponse(item, response);
    const selectedIndex = typeof response === 'number' ? response : undefined;
    dispatch(
      saveAnswer({ sessionItem, mode: getItemMode(item), result, selectedIndex, isSelfGraded }),
    );
    dispatch(giveFeedback(result === 'right' ? 'success' : 'error', describeResult(item, result)));
    return true;
  };
}

/** Pairs a term with the definition of `definitionId`. A term is right only when it had no miss. */
export function submitMatch(termId: string, definitionId: string): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (!session) return;
    if (termId !== definitionId) {
      dispatch(matchMissed({ sessionId: session.id, termId }));
      dispatch(giveFeedback('error', 'Not a match.'));
      return;
    }
    const result = toAnswerResult(!(termId in session.missCountByTermId));
    dispatch(
      saveAnswer({ sessionItem: { itemId: termId }, mode: 'match', result, isSelfGraded: false }),
    );
    dispatch(giveFeedback('success', 'Matched.'));
  };
}

export function revealCard(item: SelfGradedItem): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsCurrentItem(getState(), item.id)) return;
    dispatch(cardRevealed());
    dispatch(giveFeedback('selection', describeCardBack(getCardFaces(item))));
  };
}

/** Leaves the feedback of the last answer for the next item, or for the summary. */
export function showNextItem(sessionItem: SessionItem, item: ContentItem): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const session = selectLastSession(getState());
    if (!session || selectFeedbackItemId(getState()) === null || !dispatch(acceptInput()))
      return false;
    const readingMs = dispatch(restartItemStopwatch());
    const activityMode = getActivityMode(sessionItem, getItemMode(item));
    dispatch(
      feedbackRead({
        sessionId: session.id,
        date: toLocalDate(clock.getNowMs()),
        activityMode,
        readingMs,
      }),
    );
    return true;
  };
}

export function finishSessionEarly(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    if (session)
      dispatch(
        sessionFinishedEarly({ sessionId: session.id, endedAt: toTimestamp(clock.getNowMs()) }),
      );
  };
}

export function undoLastGrade(): AppThunk {
  return (dispatch, getState) => {
    const session = selectLastSession(getState());
    if (!session?.undoRecord || !dispatch(acceptInput())) return;
    dispatch(gradeUndone({ sessionId: session.id }));
    dispatch(restartItemStopwatch());
    dispatch(giveFeedback('selection', 'Last grade undone.'));
  };
}
