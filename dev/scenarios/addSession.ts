import { getItemMode } from '../../src/core/content/contentItem';
import { toAnswerResult } from '../../src/core/session/grading';
import { DEFAULT_PACE } from '../../src/core/session/pace';
import type { DraftFactory } from '../../src/core/session/sessionDrafts';
import { resolveSessionItem } from '../../src/core/session/sessionItems';
import { toLocalDate, toTimestamp } from '../../src/core/time';
import { answerSubmitted, sessionStarted } from '../../src/state/study/studySlice';
import type { ScenarioBuilder } from './ScenarioBuilder';

export const DEFAULT_ACCURACY = 0.74;

interface SessionOptions {
  /** The session stays active when this is less than its item count. */
  answerCount?: number;
  /** The probability of a right answer. */
  accuracy?: number;
}

/** Starts a session and answers its items at DEFAULT_PACE. An empty draft adds nothing. */
export function addSession(
  builder: ScenarioBuilder,
  createDraft: DraftFactory,
  { answerCount = Infinity, accuracy = DEFAULT_ACCURACY }: SessionOptions = {},
): void {
  const draft = createDraft(builder.getContext());
  if (draft.items.length === 0) return;
  const sessionId = builder.generateId();
  builder.dispatch(
    sessionStarted({ ...draft, id: sessionId, startedAt: toTimestamp(builder.timeMs) }),
  );

  for (const sessionItem of draft.items.slice(0, answerCount)) {
    const item = resolveSessionItem(builder.contentIndex, sessionItem);
    if (!item) throw new Error(`contentIndex lacks itemId ${sessionItem.itemId}`);
    const mode = getItemMode(item);
    builder.timeMs += DEFAULT_PACE[mode];
    builder.dispatch(
      answerSubmitted({
        sessionId,
        sessionItem,
        mode,
        result: toAnswerResult(builder.random() < accuracy),
        msTaken: DEFAULT_PACE[mode],
        answeredAt: toTimestamp(builder.timeMs),
        date: toLocalDate(builder.timeMs),
        isSelfGraded: mode === 'card',
      }),
    );
  }
}
