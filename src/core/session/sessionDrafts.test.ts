import fc from 'fast-check';

import {
  buildDrill,
  buildFlashcard,
  buildMany,
  buildQuestion,
  buildTerm,
} from '../../../test/builders/content';
import { buildMasteredProgress, buildMissedProgress } from '../../../test/builders/itemProgress';
import { buildStudySession } from '../../../test/builders/studySession';
import { buildDraftContext, buildItemProgress } from '../../../test/builders/userData';
import { listItemIds } from '../../../test/listItemIds';
import { findItems } from '../content/contentIndex';
import { DOMAIN_IDS } from '../content/types';
import { createSeededRandom } from '../random';
import { listStudyPool, STUDY_MODES } from '../selection/studyPool';
import {
  createCalculationDraft,
  createModeDraft,
  createQuickDraft,
  createTopicDraft,
} from './sessionDrafts';
import { sessionSchema } from './types';

/** Returns 3 preview records and 1 locked record for each domain. */
function buildRecords(build) {
  return DOMAIN_IDS.flatMap((domainId) => [
    ...buildMany(3, build, { domainId }),
    build({ domainId, isPreview: false }),
  ]);
}

const content = {
  flashcards: buildRecords(buildFlashcard),
  questions: buildRecords(buildQuestion),
  drills: buildRecords(buildDrill),
  terms: buildRecords(buildTerm),
};

describe('for any setup of a free user, createModeDraft', () => {
  const context = buildDraftContext(content, content.questions.map(buildMissedProgress));
  const setupArbitrary = fc.record({
    mode: fc.constantFrom(...STUDY_MODES),
    domainFilter: fc.constantFrom('all', ...DOMAIN_IDS),
    length: fc.constantFrom(5, 10, 20, Infinity),
  });

  function assertForAnySetup(assertDraft) {
    fc.assert(
      fc.property(setupArbitrary, fc.nat(), (setup, seed) => {
        const draft = createModeDraft({ ...context, random: createSeededRandom(seed) }, setup);
        const pool = listStudyPool(context, setup.mode, setup.domainFilter);
        const previewIds = pool.filter(({ isPreview }) => isPreview).map(({ id }) => id);
        assertDraft({ draft, setup, previewIds });
      }),
    );
  }

  test('selects only preview items of the pool', () => {
    assertForAnySetup(({ draft, previewIds }) => {
      expect(previewIds).toEqual(expect.arrayContaining(listItemIds(draft)));
    });
  });

  test('selects `length` items, or all of a smaller pool', () => {
    assertForAnySetup(({ draft, setup, previewIds }) => {
      expect(draft.items).toHaveLength(Math.min(setup.length, previewIds.length));
    });
  });

  test('selects no item twice', () => {
    assertForAnySetup(({ draft }) => {
      expect(new Set(listItemIds(draft)).size).toBe(draft.items.length);
    });
  });

  test('gives a session that satisfies the storage schema', () => {
    assertForAnySetup(({ draft }) => {
      const session = buildStudySession([], draft);
      expect(sessionSchema.parse(session)).toEqual(session);
    });
  });
});

describe('createModeDraft', () => {
  test('selects unseen items before those of the previous session', () => {
    const flashcards = buildMany(10, buildFlashcard);
    const setup = { mode: 'card', domainFilter: 'all', length: 5 } as const;
    const firstIds = listItemIds(createModeDraft(buildDraftContext({ flashcards }), setup));
    const progress = firstIds.map((itemId) => buildItemProgress(itemId));

    const secondIds = listItemIds(
      createModeDraft(buildDraftContext({ flashcards }, progress), setup),
    );

    expect(new Set([...firstIds, ...secondIds]).size).toBe(10);
  });

  test('samples the domains by exam weight for the filter All', () => {
    const flashcards = DOMAIN_IDS.flatMap((domainId) =>
      buildMany(10, buildFlashcard, { domainId }),
    );
    const context = buildDraftContext({ flashcards });

    const draft = createModeDraft(context, { mode: 'card', domainFilter: 'all', length: 20 });

    const items = findItems(context.contentIndex, listItemIds(draft));
    expect(DOMAIN_IDS.map((id) => items.filter(({ domainId }) => domainId === id).length)).toEqual([
      5, 6, 4, 3, 2,
    ]);
  });

  test('draws an option order for each question', () => {
    const draft = createModeDraft(buildDraftContext(content), {
      mode: 'mcq',
      domainFilter: 'all',
      length: 10,
    });

    expect(new Set(draft.items.map(({ optionOrder }) => optionOrder.join())).size).toBeGreaterThan(
      1,
    );
  });
});

describe('createQuickDraft', () => {
  test('selects 10 unlocked items of the suggested domain', () => {
    const context = buildDraftContext(content);

    const items = findItems(context.contentIndex, listItemIds(createQuickDraft(context)));

    expect(items).toMatchObject(Array(10).fill({ domainId: 'D2', isPreview: true }));
  });

  test('selects from every item type that mastery counts', () => {
    const context = buildDraftContext(content);

    const items = findItems(context.contentIndex, listItemIds(createQuickDraft(context)));

    expect(new Set(items.map(({ type }) => type))).toEqual(
      new Set(['flashcard', 'question', 'drill', 'term']),
    );
  });

  test('starts with a missed item', () => {
    const drills = buildMany(20, buildDrill);

    const draft = createQuickDraft(
      buildDraftContext({ drills }, [buildMissedProgress(drills[15])]),
    );

    expect(draft.items[0].itemId).toBe(drills[15].id);
  });

  test('selects from all domains when every item is mastered', () => {
    const drills = DOMAIN_IDS.map((domainId) => buildDrill({ domainId }));

    const draft = createQuickDraft(
      buildDraftContext({ drills }, drills.map(buildMasteredProgress)),
    );

    expect(draft.items).toHaveLength(5);
  });
});

test('createTopicDraft selects only the items of the topic', () => {
  const drills = [buildDrill({ topic: 'II.A.1' }), buildDrill({ topic: 'II.A.2' })];

  expect(listItemIds(createTopicDraft(buildDraftContext({ drills }), 'II.A.2'))).toEqual([
    drills[1].id,
  ]);
});

test('createCalculationDraft repeats no type before each has appeared', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const context = buildDraftContext({}, [], { random: createSeededRandom(seed) });

      const { items } = createCalculationDraft(context, ['cp', 'mean', 'rpn'], 10);

      const firstTypes = items.slice(0, 3).map(({ calculation }) => calculation.calculationType);
      expect(firstTypes.sort()).toEqual(['cp', 'mean', 'rpn']);
    }),
  );
});
