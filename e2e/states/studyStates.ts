import type { Page } from '@playwright/test';

import { pressRadio, pressTab } from '../support/userActions';
import type { ScreenStates } from './ScreenState';

async function searchQuestions(page: Page, query: string) {
  await pressTab(page, 'Study', /^Practice questions/, /^Browse/);
  await page.getByRole('searchbox').fill(query);
}

export const STUDY_STATES: ScreenStates = {
  study: { isMain: true, navigate: (page) => pressTab(page, 'Study') },
  'study-setup': { isMain: true, navigate: (page) => pressTab(page, 'Study', /^Flashcards/) },
  'study-setup-short-pool': {
    async navigate(page) {
      await pressTab(page, 'Study', /^Practice questions/);
      await pressRadio(page, 'Tools');
      await pressRadio(page, '20');
    },
  },
  'study-setup-empty-review': { navigate: (page) => pressTab(page, 'Study', /^Review/) },
  'study-browse': {
    isMain: true,
    navigate: (page) => pressTab(page, 'Study', /^Flashcards/, /^Browse/),
  },
  'study-browse-locked': { navigate: (page) => searchQuestions(page, 'pareto') },
  'study-browse-no-matches': { navigate: (page) => searchQuestions(page, 'zzzq') },
  'study-browse-topics': {
    async navigate(page) {
      await pressTab(page, 'Study', /^True or false/, /^Browse/, 'Topics');
      await pressRadio(page, 'Tools');
    },
  },
  'study-case-studies': { navigate: (page) => pressTab(page, 'Study', /^Case studies/) },
  'study-calculations': { navigate: (page) => pressTab(page, 'Study', /^Calculations/) },
};
