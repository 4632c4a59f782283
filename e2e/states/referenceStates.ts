import type { Page } from '@playwright/test';

import { pressButtons, pressTab } from '../support/userActions';
import type { ScreenStates } from './ScreenState';

async function searchReference(page: Page, query: string, ...buttonNames: RegExp[]) {
  await pressTab(page, 'Reference');
  await page.getByRole('searchbox').fill(query);
  // The results render after the keystroke, and replace the letter index.
  await page.getByRole('button', { name: 'Jump to a letter' }).waitFor({ state: 'detached' });
  await pressButtons(page, ...buttonNames);
}

export const REFERENCE_STATES: ScreenStates = {
  reference: { isPremium: true, navigate: (page) => pressTab(page, 'Reference') },
  'reference-letters': { navigate: (page) => pressTab(page, 'Reference', 'Jump to a letter') },
  'reference-search': { isMain: true, navigate: (page) => searchReference(page, 'correct') },
  'reference-no-matches': { navigate: (page) => searchReference(page, 'zzzq') },
  'reference-term': {
    isPremium: true,
    navigate: (page) => searchReference(page, 'correction', /^Correction,/),
  },
  'reference-metric': {
    isMain: true,
    navigate: (page) => searchReference(page, 'rpn', /^Risk priority number/),
  },
};
