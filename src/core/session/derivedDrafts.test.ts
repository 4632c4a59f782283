import {
  buildFlashcard,
  buildMany,
  buildMetric,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { buildSessionAnswer, buildStudySession } from '../../../test/builders/studySession';
import { buildDraftContext } from '../../../test/builders/userData';
import { listItemIds } from '../../../test/listItemIds';
import type { GlossaryTerm } from '../content/types';
import { createMissesDraft, createRepeatDraft, getResumedContent } from './derivedDrafts';
import { createCalculationDraft } from './sessionDrafts';
import type { SessionAnswer } from './types';

/** Returns a matching session with one round of `terms`. */
function buildMatchingSession(terms: GlossaryTerm[], answers: SessionAnswer[] = []) {
  const termIds = terms.map(({ id }) => id);
  const rounds = [{ termIds, definitionIds: termIds.toReversed() }];
  return buildStudySession(terms, { mode: 'match', rounds, answers });
}

describe('createRepeatDraft', () => {
  const questions = buildMany(8, buildQuestion);

  test('has the items of the session', () => {
    const session = buildStudySession(questions);

    const draft = createRepeatDraft(buildDraftContext({ questions }), session);

    expect(listItemIds(draft).sort()).toEqual(listItemIds(session).sort());
  });

  test('keeps the question order of a case study', () => {
    const session = buildStudySession(questions, { source: 'caseStudy' });

    expect(listItemIds(createRepeatDraft(buildDraftContext({ questions }), session))).toEqual(
      listItemIds(session),
    );
  });

  test('has rounds for a matching session', () => {
    const terms = buildMany(5, buildTerm);

    const draft = createRepeatDraft(buildDraftContext({ terms }), buildMatchingSession(terms));

    expect(draft.rounds.map(({ termIds }) => termIds.length)).toEqual([5]);
  });

  test('gives a calculation a new seed', () => {
    const context = buildDraftContext({ metrics: [buildMetric({ id: 'M-rpn' })] });
    const session = buildStudySession([], createCalculationDraft(context, ['rpn'], 1));

    const draft = createRepeatDraft(context, session);

    expect(draft.items[0].calculation.seed).not.toBe(session.items[0].calculation.seed);
  });
});

test('createMissesDraft has only the missed term, outside any round', () => {
  const terms = buildMany(2, buildTerm);
  const session = buildMatchingSession(terms, [
    buildSessionAnswer(terms[0].id, 'right'),
    buildSessionAnswer(terms[1].id, 'wrong'),
  ]);

  expect(createMissesDraft(buildDraftContext({ terms }), session)).toMatchObject({
    items: [{ itemId: terms[1].id }],
    rounds: [],
  });
});

describe('getResumedContent', () => {
  const [answeredCard, lockedCard] = buildMany(2, buildFlashcard, { isPreview: false });
  const freeCard = buildFlashcard();
  const context = buildDraftContext({ flashcards: [answeredCard, lockedCard, freeCard] });
  const session = buildStudySession([answeredCard, lockedCard, { id: 'removed' }, freeCard], {
    answers: [buildSessionAnswer(answeredCard.id, 'right')],
  });

  test('drops only the unanswered items that are locked or removed', () => {
    expect(listItemIds(getResumedContent(context, session))).toEqual([
      answeredCard.id,
      freeCard.id,
    ]);
  });

  test('does not count a removed item as locked', () => {
    expect(getResumedContent(context, session).lockedItemCount).toBe(1);
  });
});

describe('getResumedContent of a matching session', () => {
  const terms = buildMany(4, buildTerm);
  const removedTerm = buildTerm();
  const sessionWithRemovedTerm = buildMatchingSession(
    [removedTerm, ...terms],
    [buildSessionAnswer(removedTerm.id, 'right')],
  );

  test('keeps the rounds while every term is available', () => {
    const session = buildMatchingSession(terms, [buildSessionAnswer(terms[2].id, 'right')]);

    expect(getResumedContent(buildDraftContext({ terms }), session).rounds).toEqual(session.rounds);
  });

  test('creates new rounds without a matched term that was removed', () => {
    const { rounds } = getResumedContent(buildDraftContext({ terms }), sessionWithRemovedTerm);

    expect(rounds[0].termIds.toSorted()).toEqual(terms.map(({ id }) => id).sort());
  });

  test('keeps those new rounds on the next Resume', () => {
    const context = buildDraftContext({ terms });
    const { items, rounds } = getResumedContent(context, sessionWithRemovedTerm);

    expect(getResumedContent(context, { ...sessionWithRemovedTerm, items, rounds }).rounds).toEqual(
      rounds,
    );
  });

  test('drops a term that would be alone in its round', () => {
    const session = buildMatchingSession([removedTerm, terms[0]]);

    expect(getResumedContent(buildDraftContext({ terms }), session).items).toEqual([]);
  });
});
