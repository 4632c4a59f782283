import { buildFlashcard, buildMany, buildQuestion } from '../../../test/builders/content';
import {
  buildDueProgress,
  buildMasteredProgress,
  buildMissedProgress,
  getPastTimestamp,
} from '../../../test/builders/itemProgress';
import { buildBookmarks } from '../../../test/builders/studySession';
import { buildDraftContext } from '../../../test/builders/userData';
import { listBookmarkedItems, listDueItems, listMissedItems, listReviewItems } from './reviewItems';

const flashcards = buildMany(3, buildFlashcard);
const [firstCard, secondCard, thirdCard] = flashcards;

test('listMissedItems returns the items whose last answer is wrong, latest first', () => {
  const context = buildDraftContext({ flashcards }, [
    { ...buildMissedProgress(firstCard), lastSeenAt: getPastTimestamp(1) },
    buildMasteredProgress(secondCard),
    buildMissedProgress(thirdCard),
  ]);

  expect(listMissedItems(context)).toMatchObject([thirdCard, firstCard]);
});

test('listBookmarkedItems returns the latest bookmark first', () => {
  const context = buildDraftContext({ flashcards }, [], {
    bookmarks: buildBookmarks([firstCard, thirdCard]),
  });

  expect(listBookmarkedItems(context)).toMatchObject([thirdCard, firstCard]);
});

describe('listDueItems', () => {
  test('returns only the items whose interval has passed', () => {
    const context = buildDraftContext({ flashcards }, [
      buildMasteredProgress(firstCard),
      buildDueProgress(secondCard),
    ]);

    expect(listDueItems(context)).toMatchObject([secondCard]);
  });

  test('omits a question of an exam form', () => {
    const question = buildQuestion({ examFormId: 'form-a' });
    const context = buildDraftContext({ questions: [question] }, [buildDueProgress(question)]);

    expect(listDueItems(context)).toEqual([]);
  });
});

describe('listReviewItems', () => {
  const progress = [{ ...buildMissedProgress(firstCard), lastSeenAt: getPastTimestamp(1) }];
  const bookmarks = buildBookmarks([firstCard]);

  test('returns an item once when it is missed, due and bookmarked', () => {
    expect(
      listReviewItems(buildDraftContext({ flashcards }, progress, { bookmarks })),
    ).toMatchObject([firstCard]);
  });

  test('ignores an id that the pack does not contain', () => {
    expect(listReviewItems(buildDraftContext({}, progress, { bookmarks }))).toEqual([]);
  });
});
