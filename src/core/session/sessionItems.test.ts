import { buildMetric } from '../../../test/builders/content';
import { buildDraftContext } from '../../../test/builders/userData';
import { generateCalculationProblem } from '../calculations/calculationCatalog';
import { createRange } from '../collections';
import { createSeededRandom } from '../random';
import { createCalculationItem, drawOptionOrder, resolveSessionItem } from './sessionItems';

test('drawOptionOrder produces each of the 24 orders', () => {
  const random = createSeededRandom(1);

  expect(new Set(createRange(500).map(() => drawOptionOrder(random).join())).size).toBe(24);
});

describe('resolveSessionItem of a calculation', () => {
  const entry = buildMetric({ id: 'M-rpn', domainId: 'D5', isPreview: false });
  const { contentIndex } = buildDraftContext({ metrics: [entry] });
  const sessionItem = createCalculationItem('rpn', createSeededRandom(1));

  test('is the problem of the saved seed', () => {
    expect(resolveSessionItem(contentIndex, sessionItem)).toMatchObject(
      generateCalculationProblem('rpn', sessionItem.calculation.seed),
    );
  });

  test('has the domain, topic and access of its reference entry', () => {
    expect(resolveSessionItem(contentIndex, sessionItem)).toMatchObject({
      domainId: 'D5',
      topic: entry.topic,
      isPreview: false,
    });
  });

  test('is undefined when the pack lacks that entry', () => {
    expect(resolveSessionItem(buildDraftContext({}).contentIndex, sessionItem)).toBeUndefined();
  });
});
