import { defineBookmarksScenario } from '../../dev/scenarios/itemScenarios';
import { groupBy } from '../../src/core/collections';
import { getItemPrompt, type ContentItem } from '../../src/core/content/contentItem';
import type { CaseStudy } from '../../src/core/content/types';
import { contentIndex, longestCards, longestDrill, practiceCaseStudies } from '../support/content';
import { matchText, pressTab } from '../support/userActions';
import type { ScreenState, ScreenStates } from './ScreenState';

function defineItemState(item: ContentItem): ScreenState {
  return {
    scenario: defineBookmarksScenario([item]),
    isPremium: true,
    async navigate(page) {
      await pressTab(page, 'Progress', /^Bookmarks/, matchText(getItemPrompt(item)));
      if ('figure' in item) await page.getByRole('img').first().scrollIntoViewIfNeeded();
    },
  };
}

function defineCaseState({ title }: CaseStudy, tabName: string): ScreenState {
  return {
    isPremium: true,
    async navigate(page) {
      await pressTab(page, 'Study', /^Case studies/, matchText(title));
      await pressTab(page, tabName);
      const [firstTableRow] = await page.getByRole('group').all();
      await firstTableRow?.scrollIntoViewIfNeeded();
    },
  };
}

/** Returns a state for the first item of each figure type in the pack. */
function defineFigureStates(): ScreenStates {
  const { metrics, terms, questions } = contentIndex;
  const items = [...metrics, ...terms, ...questions].filter(({ figure }) => figure);
  return Object.fromEntries(
    [...groupBy(items, ({ figure }) => figure?.type)].map(([figureType, [item]]) => [
      `figure-${figureType}`,
      defineItemState(item),
    ]),
  );
}

/** Returns a state for the first exhibit of each exhibit type in the pack. */
function defineExhibitStates(): ScreenStates {
  const exhibits = practiceCaseStudies.flatMap((caseStudy) =>
    caseStudy.exhibits.map((exhibit) => ({ ...exhibit, caseStudy })),
  );
  return Object.fromEntries(
    [...groupBy(exhibits, ({ type }) => type)].map(([exhibitType, [{ caseStudy, shortTitle }]]) => [
      `exhibit-${exhibitType}`,
      { ...defineCaseState(caseStudy, shortTitle), isMain: exhibitType === 'log' },
    ]),
  );
}

const [questionWithFigure] = contentIndex.practiceItemsByMode.mcq.filter(({ figure }) => figure);

export const CONTENT_STATES: ScreenStates = {
  'item-card': defineItemState(longestCards[0]),
  'item-drill': defineItemState(longestDrill),
  'item-question': defineItemState(questionWithFigure),
  'case-brief': defineCaseState(practiceCaseStudies[0], 'Brief'),
  'case-question': defineCaseState(practiceCaseStudies[0], 'Question'),
  ...defineExhibitStates(),
  ...defineFigureStates(),
};
