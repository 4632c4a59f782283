import { buildFlashcard, buildQuestion } from '../../../test/builders/content';
import { buildDraftContext } from '../../../test/builders/userData';
import { createRange, createRecord } from '../collections';
import { addLocalDays } from '../time';
import { DEFAULT_PACE, estimateDurationMs, estimatePace } from './pace';

/** 10 cards at 5 s each. */
const CARD_ACTIVITY = { card: { answerCount: 10, correctCount: 10, msTaken: 50_000 } };

describe('estimatePace', () => {
  test('returns DEFAULT_PACE without activity', () => {
    expect(estimatePace({})).toEqual(DEFAULT_PACE);
  });

  test('gives 10 answers of a mode the same weight as its default of 15 s', () => {
    expect(estimatePace({ '2027-03-01': CARD_ACTIVITY })).toEqual({
      ...DEFAULT_PACE,
      card: 10_000,
    });
  });

  test('ignores activity before the latest 14 study days', () => {
    const laterDates = createRange(14).map((index) => addLocalDays('2027-03-02', index));
    const laterActivity = createRecord(laterDates, () => ({ tf: CARD_ACTIVITY.card }));

    expect(estimatePace({ ...laterActivity, '2027-03-01': CARD_ACTIVITY }).card).toBe(
      DEFAULT_PACE.card,
    );
  });
});

test('estimateDurationMs sums the pace of the mode of each item', () => {
  const { contentIndex } = buildDraftContext({
    flashcards: [buildFlashcard()],
    questions: [buildQuestion()],
  });

  expect(
    estimateDurationMs(contentIndex.practiceItems, { card: 1, mcq: 20, tf: 300, match: 4000 }),
  ).toBe(21);
});
