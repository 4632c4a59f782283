import { contentPack } from '../../content/contentPack';
import { sortBy } from '../../src/core/collections';
import { createContentIndex } from '../../src/core/content/contentIndex';

export const contentIndex = createContentIndex(contentPack);

const { card, mcq, tf, match } = contentIndex.practiceItemsByMode;

function sortByLongestText<Item>(items: Item[], getText: (item: Item) => string) {
  return sortBy(items, (item) => -getText(item).length);
}

export const longestCards = sortByLongestText(
  card,
  ({ front, back, backDetail = '' }) => front + back + backDetail,
).slice(0, 3);
export const [longestQuestion] = sortByLongestText(
  mcq,
  ({ stem, options }) => stem + options.join(''),
);
export const [longestDrill] = sortByLongestText(tf, ({ statement }) => statement);
export const longestTerms = sortByLongestText(
  match,
  ({ term, definition }) => term + definition,
).slice(0, 5);

export const practiceCaseStudies = contentPack.caseStudies.filter(
  ({ examFormId }) => examFormId === undefined,
);
