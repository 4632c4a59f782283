import { buildMetric, buildTerm } from '../../../test/builders/content';
import { describeCardBack, getCardFaces } from './cardFaces';

test('a term has its name on the front, and its definition and detail on the back', () => {
  const term = buildTerm({
    term: 'Scope',
    definition: 'The extent.',
    detail: 'Agree on it first.',
  });

  expect(getCardFaces({ ...term, type: 'term' })).toEqual({
    front: 'Scope',
    back: 'The extent.',
    backDetail: 'Agree on it first.',
  });
});

test('a metric has its name on the front, and its definition and formula on the back', () => {
  const metric = buildMetric({
    name: 'Range',
    definition: 'The spread.',
    formula: 'R = max − min',
  });

  expect(getCardFaces({ ...metric, type: 'metric' })).toEqual({
    front: 'Range',
    back: 'The spread.',
    formula: 'R = max − min',
  });
});

test('describeCardBack joins the parts that the back has', () => {
  expect(describeCardBack({ front: 'Front', back: 'Back', backDetail: 'Detail' })).toBe(
    'Back\nDetail',
  );
});
