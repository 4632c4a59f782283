import type { Page } from '@playwright/test';

import { defineMatchingScenario, defineSessionScenario } from '../../dev/scenarios/itemScenarios';
import type { ContentItem } from '../../src/core/content/contentItem';
import {
  contentIndex,
  longestCards,
  longestDrill,
  longestQuestion,
  longestTerms,
} from '../support/content';
import { matchTerms, matchText, pressButtons, pressRadio, pressTab } from '../support/userActions';
import type { ScreenState, ScreenStates } from './ScreenState';

const cards = contentIndex.practiceItemsByMode.card;
const lockedCards = cards.filter(({ isPreview }) => !isPreview).slice(0, 2);
const freeCards = cards.filter(({ isPreview }) => isPreview).slice(0, 3);
const wrongOption = longestQuestion.options[longestQuestion.correctIndex === 0 ? 1 : 0];

function defineResumedState(
  items: ContentItem[],
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return {
    scenario: defineSessionScenario(items),
    isPremium: true,
    navigate: (page) => pressButtons(page, /^Resume/, ...buttonNames),
  };
}

function defineMatchingState(playRound: (page: Page) => Promise<void>): ScreenState {
  return {
    scenario: defineMatchingScenario(longestTerms),
    isPremium: true,
    async navigate(page) {
      await pressButtons(page, /^Resume/);
      await playRound(page);
    },
  };
}

export const SESSION_STATES: ScreenStates = {
  'session-card-front': defineResumedState(freeCards),
  'session-card-back': {
    ...defineResumedState(longestCards, 'Show answer', 'Knew it', 'Show answer'),
    isMain: true,
  },
  'session-question': defineResumedState([longestQuestion]),
  'session-question-wrong': {
    ...defineResumedState([longestQuestion], matchText(wrongOption)),
    isMain: true,
  },
  'session-drill': defineResumedState([longestDrill]),
  'session-drill-answered': { ...defineResumedState([longestDrill], 'True'), isMain: true },
  'session-calculation-answered': {
    navigate: (page) =>
      pressTab(page, 'Study', /^Calculations/, /^Mixed set/, /^A\./, 'Why not the others?'),
  },
  'session-matching': {
    ...defineMatchingState(async (page) => {
      await matchTerms(page, longestTerms.slice(0, 1));
      await pressRadio(page, longestTerms[1].term);
    }),
    isMain: true,
  },
  'session-matching-miss': defineMatchingState((page) =>
    matchTerms(page, [{ term: longestTerms[0].term, definition: longestTerms[1].definition }]),
  ),
  'session-matching-complete': defineMatchingState((page) => matchTerms(page, longestTerms)),
  'session-summary': {
    ...defineResumedState(
      [longestQuestion, freeCards[0]],
      matchText(wrongOption),
      'Next',
      'Show answer',
      'Knew it',
    ),
    isMain: true,
  },
  'session-summary-no-misses': defineResumedState([freeCards[0]], 'Show answer', 'Knew it'),
  'session-premium-ended': {
    ...defineResumedState([...lockedCards, ...freeCards]),
    isPremium: false,
  },
  'session-empty': { ...defineResumedState(lockedCards), isPremium: false },
};
