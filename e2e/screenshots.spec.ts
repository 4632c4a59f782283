import { test, type Page } from '@playwright/test';

import { ALL_STATES } from './states/allStates';
import { openScreenState } from './states/ScreenState';
import { LARGEST_TEXT, SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './support/devices';
import { scrollContent } from './support/scrolling';
import { switchTheme } from './support/switchTheme';

const RENDER_DELAY_MS = 150;
const MAX_SCROLL_DISTANCE = 100_000;
/** A shorter scroll reveals only padding. */
const MIN_SCROLL_DISTANCE = 24;

async function saveScreenshot(page: Page, variant: string, fileName: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `screenshots/${variant}/${fileName}.png` });
}

/** Saves the screen as it is and, when it scrolls, at its end. Restores the scroll position. */
async function saveVariant(page: Page, variant: string, stateName: string) {
  await saveScreenshot(page, variant, stateName);
  const distance = await scrollContent(page, MAX_SCROLL_DISTANCE);
  if (distance >= MIN_SCROLL_DISTANCE) await saveScreenshot(page, variant, `${stateName}.end`);
  await scrollContent(page, -distance);
}

for (const [stateName, state] of Object.entries(ALL_STATES)) {
  // A launch costs more than a screenshot, so three variants share one.
  test(`${stateName} at the default text size`, async ({ page }) => {
    await openScreenState(page, state);
    await saveVariant(page, 'light', stateName);

    await switchTheme(page, 'dark');
    await saveVariant(page, 'dark', stateName);

    await switchTheme(page, 'light');
    await page.setViewportSize(TABLET_VIEWPORT);
    await saveVariant(page, 'tablet', stateName);
  });

  test(`${stateName} at the largest text size`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await openScreenState(page, state, LARGEST_TEXT);
    await saveVariant(page, 'largest-text', stateName);
  });
}
