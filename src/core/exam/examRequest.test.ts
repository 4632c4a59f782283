import { buildContentPack, buildQuestion } from '../../../test/builders/content';
import { buildExamAttempt, buildExamQuestion } from '../../../test/builders/exam';
import { createContentIndex } from '../content/contentIndex';
import { canAccessExam, canContinueExam } from './examRequest';

describe.each([
  [{ questionCount: 10 }, true],
  [{ questionCount: 25 }, true],
  [{ questionCount: 50 }, false],
  [{ examFormId: 'form-a' }, false],
])('canAccessExam for %j', (request, isFree) => {
  test(`is ${isFree} without premium`, () => {
    expect(canAccessExam(request, false)).toBe(isFree);
  });

  test('is true with premium', () => {
    expect(canAccessExam(request, true)).toBe(true);
  });
});

describe('canContinueExam', () => {
  const questions = [
    buildQuestion({ id: 'preview' }),
    buildQuestion({ id: 'premium', isPreview: false }),
  ];
  const contentIndex = createContentIndex(buildContentPack({ questions }));

  test.each([
    { itemIds: ['preview'], isPremium: false, expected: true },
    { itemIds: ['preview', 'withdrawn'], isPremium: false, expected: true },
    { itemIds: ['preview', 'premium'], isPremium: false, expected: false },
    { itemIds: ['preview', 'premium'], isPremium: true, expected: true },
  ])(
    'is $expected for $itemIds when isPremium is $isPremium',
    ({ itemIds, isPremium, expected }) => {
      const attempt = buildExamAttempt(itemIds.map((itemId) => buildExamQuestion({ itemId })));

      expect(canContinueExam(contentIndex, attempt, isPremium)).toBe(expected);
    },
  );
});
