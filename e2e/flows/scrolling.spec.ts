import { expect, test, type Locator, type Page } from '@playwright/test';

import { defineSessionScenario } from '../../dev/scenarios/itemScenarios';
import { longestCards, practiceCaseStudies } from '../support/content';
import { LARGEST_TEXT, SMALL_PHONE_VIEWPORT } from '../support/devices';
import { openPreview } from '../support/openPreview';
import { scrollContent } from '../support/scrolling';
import { matchText, pressButtons, pressTab } from '../support/userActions';

const DRAG_START = { x: 140, y: 380 };
const DRAG_STEP_COUNT = 10;

test.use({ viewport: SMALL_PHONE_VIEWPORT, hasTouch: true });

/** Playwright's touchscreen can only tap, so the drag uses the DevTools protocol. */
async function dragFinger(page: Page, distanceX: number, distanceY: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [DRAG_START] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const x = DRAG_START.x + (distanceX * step) / DRAG_STEP_COUNT;
    const y = DRAG_START.y + (distanceY * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getTopOffset(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

test('a mostly vertical drag scrolls a long card without a flip or a grade', async ({ page }) => {
  await openPreview(page, {
    ...LARGEST_TEXT,
    scenario: defineSessionScenario(longestCards),
    isPremium: true,
  });
  await pressButtons(page, /^Resume/, 'Show answer');
  const cardBack = page.getByRole('button', { name: /^Card back/ });
  const initialOffset = await getTopOffset(cardBack);

  await dragFinger(page, 40, -200);

  await expect.poll(() => getTopOffset(cardBack)).toBeLessThan(initialOffset - 100);
  await expect(page.getByRole('progressbar', { name: '1 of 3' })).toBeVisible();
});

test('a case-study tab keeps its scroll position', async ({ page }) => {
  const [{ title, exhibits }] = practiceCaseStudies;
  await openPreview(page, { isPremium: true });
  await pressTab(page, 'Study', /^Case studies/, matchText(title));
  await pressTab(page, exhibits[0].shortTitle);
  const heading = page.getByRole('heading', { name: exhibits[0].title });
  const initialOffset = await getTopOffset(heading);
  await scrollContent(page, 100);

  await pressTab(page, 'Question');
  await pressTab(page, exhibits[0].shortTitle);

  expect(await getTopOffset(heading)).toBe(initialOffset - 100);
});
