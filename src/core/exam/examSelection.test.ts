import * as fc from 'fast-check';

import { buildMany, buildQuestion } from '../../../test/builders/content';
import { buildFullForm, buildQuestionBank, FORM_FIELDS } from '../../../test/builders/exam';
import { buildDraftContext, buildItemProgress } from '../../../test/builders/userData';
import { filterByDomain } from '../content/contentIndex';
import { DOMAIN_IDS } from '../content/types';
import { createSeededRandom } from '../random';
import { drawExamQuestions } from './examSelection';

const seeds = fc.nat();
const questionCounts = fc.constantFrom(10, 25, 50);

function buildPremiumContext(questions, { seed = 1, progress = [] } = {}) {
  return buildDraftContext({ questions }, progress, {
    isPremium: true,
    random: createSeededRandom(seed),
  });
}

function drawItemIds(context, request) {
  return drawExamQuestions(context, request).map(({ itemId }) => itemId);
}

function toIdSet(questions) {
  return new Set(questions.map(({ id }) => id));
}

describe('a short exam', () => {
  const bank = buildQuestionBank(20);

  test('gives each domain its weight, to within one question', () => {
    fc.assert(
      fc.property(seeds, questionCounts, (seed, questionCount) => {
        const context = buildPremiumContext(bank, { seed });

        const questions = drawExamQuestions(context, { questionCount });

        for (const { id, weight } of context.contentIndex.domains) {
          expect(
            Math.abs(filterByDomain(questions, id).length - weight * questionCount),
          ).toBeLessThan(1);
        }
      }),
    );
  });

  test('has as many distinct questions as requested, or the whole pool, for any domain sizes', () => {
    fc.assert(
      fc.property(fc.subarray(bank), questionCounts, (pool, questionCount) => {
        const itemIds = drawItemIds(buildPremiumContext(pool), { questionCount });

        expect(itemIds).toHaveLength(Math.min(questionCount, pool.length));
        expect(new Set(itemIds).size).toBe(itemIds.length);
      }),
    );
  });

  test('repeats a seen question only after every unseen one of its domain', () => {
    fc.assert(
      fc.property(
        seeds,
        fc.subarray(bank),
        questionCounts,
        (seed, seenQuestions, questionCount) => {
          const seenIds = toIdSet(seenQuestions);
          const progress = seenQuestions.map(({ id }) => buildItemProgress(id));

          const questions = drawExamQuestions(buildPremiumContext(bank, { seed, progress }), {
            questionCount,
          });

          for (const domainId of DOMAIN_IDS) {
            const drawnQuestions = filterByDomain(questions, domainId);
            const unseenCount = filterByDomain(bank, domainId).filter(
              ({ id }) => !seenIds.has(id),
            ).length;
            expect(drawnQuestions.filter(({ itemId }) => !seenIds.has(itemId))).toHaveLength(
              Math.min(unseenCount, drawnQuestions.length),
            );
          }
        },
      ),
    );
  });

  test('omits the most recently seen question when all were seen', () => {
    const [recentQuestion, ...earlierQuestions] = buildMany(11, buildQuestion);
    const progress = [
      buildItemProgress(recentQuestion.id, { lastSeenAt: '2027-02-02T00:00:00.000Z' }),
      ...earlierQuestions.map(({ id }) =>
        buildItemProgress(id, { lastSeenAt: '2027-02-01T00:00:00.000Z' }),
      ),
    ];
    const context = buildPremiumContext([recentQuestion, ...earlierQuestions], { progress });

    expect(new Set(drawItemIds(context, { questionCount: 10 }))).toEqual(toIdSet(earlierQuestions));
  });

  test.each([
    ['a form question', { examFormId: 'form-a' }],
    ['a case question', { caseStudyId: 'case1' }],
    ['a locked question', { isPreview: false }],
  ])('never has %s', (_description, overrides) => {
    const practiceQuestion = buildQuestion();
    const context = buildDraftContext({ questions: [buildQuestion(overrides), practiceQuestion] });

    expect(drawItemIds(context, { questionCount: 10 })).toEqual([practiceQuestion.id]);
  });
});

describe('a full form', () => {
  const form = buildFullForm();
  const request = { examFormId: FORM_FIELDS.examFormId };

  test('has its own questions and no others', () => {
    const otherQuestions = [buildQuestion(), buildQuestion({ examFormId: 'form-b' })];
    const context = buildPremiumContext([...otherQuestions, ...form.questions]);

    expect(drawItemIds(context, request).sort()).toEqual(form.questions.map(({ id }) => id).sort());
  });

  test('ends with its case studies, each with its questions adjacent and in order', () => {
    const questions = [
      buildQuestion({ ...FORM_FIELDS, id: 'a1', caseStudyId: 'a' }),
      buildQuestion({ ...FORM_FIELDS, id: 'b1', caseStudyId: 'b' }),
      buildQuestion({ ...FORM_FIELDS, id: 'a2', caseStudyId: 'a' }),
      buildQuestion({ ...FORM_FIELDS, id: 'standalone' }),
    ];

    expect(drawItemIds(buildPremiumContext(questions), request)).toEqual([
      'standalone',
      'a1',
      'a2',
      'b1',
    ]);
  });

  test('shuffles the options of each question independently', () => {
    const questions = drawExamQuestions(buildPremiumContext(form.questions), request);

    const correctPositions = questions.map(({ optionOrder }) => optionOrder.indexOf(0));
    expect(new Set(correctPositions)).toEqual(new Set([0, 1, 2, 3]));
  });

  test('has no questions for a free user', () => {
    expect(drawExamQuestions(buildDraftContext(form), request)).toEqual([]);
  });
});
