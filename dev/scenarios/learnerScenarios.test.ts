import { createContentIndex } from '../../src/core/content/contentIndex';
import { isMastered } from '../../src/core/progress/leitner';
import { userDataSchema } from '../../src/core/userData';
import {
  buildContentPack,
  buildFlashcard,
  buildMany,
  buildQuestion,
} from '../../test/builders/content';
import { START_TIME_MS } from '../../test/builders/userData';
import { SCENARIOS } from './learnerScenarios';

const contentPack = buildContentPack({
  examForms: [{ id: 'form-a', title: 'Mock exam A' }],
  flashcards: buildMany(20, buildFlashcard),
  questions: [
    ...buildMany(5, buildQuestion),
    ...buildMany(50, buildQuestion, { examFormId: 'form-a' }),
  ],
});
const input = { contentIndex: createContentIndex(contentPack), nowMs: START_TIME_MS, seed: 1 };

test.each(Object.keys(SCENARIOS))('%s returns data that matches the stored schema', (name) => {
  expect(userDataSchema.safeParse(SCENARIOS[name](input)).error).toBeUndefined();
});

test('returns equal data for equal input', () => {
  expect(SCENARIOS.day30(input)).toEqual(SCENARIOS.day30(input));
});

test('everythingMastered leaves no practice item unmastered', () => {
  const { progress } = SCENARIOS.everythingMastered(input);

  expect(input.contentIndex.practiceItems.filter(({ id }) => !isMastered(progress[id]))).toEqual(
    [],
  );
});
