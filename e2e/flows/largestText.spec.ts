import { expect, test, type Page } from '@playwright/test';

import { defineMatchingScenario, defineSessionScenario } from '../../dev/scenarios/itemScenarios';
import type { Scenario } from '../../dev/scenarios/ScenarioBuilder';
import { longestQuestion, longestTerms } from '../support/content';
import { LARGEST_TEXT, SMALL_PHONE_VIEWPORT } from '../support/devices';
import { openPreview } from '../support/openPreview';
import { matchTerms, matchText, pressButtons } from '../support/userActions';

test.use({ viewport: SMALL_PHONE_VIEWPORT });

async function resumeSession(page: Page, scenario: Scenario) {
  await openPreview(page, { ...LARGEST_TEXT, scenario, isPremium: true });
  await pressButtons(page, /^Resume/);
}

function isUnclipped(element: Element) {
  const { left, right } = element.getBoundingClientRect();
  const hasOverflow =
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight;
  return left >= 0 && right <= window.innerWidth && !hasOverflow;
}

test('the stem and every option of the longest question can be read', async ({ page }) => {
  await resumeSession(page, defineSessionScenario([longestQuestion]));
  const stem = page.getByRole('heading', { name: longestQuestion.stem });
  const options = longestQuestion.options.map((name) => page.getByRole('button', { name }));

  for (const locator of [stem, ...options]) {
    await locator.scrollIntoViewIfNeeded();
    await expect(locator).toBeInViewport();
    expect(await locator.evaluate(isUnclipped)).toBe(true);
  }
});

test('the longest question can be answered', async ({ page }) => {
  const { options, correctIndex } = longestQuestion;
  await resumeSession(page, defineSessionScenario([longestQuestion]));

  await pressButtons(page, matchText(options[correctIndex]), 'Why not the others?', 'Next');

  await expect(page.getByRole('img', { name: '1 / 1 correct' })).toBeVisible();
});

test('a matching round of the longest terms can be completed', async ({ page }) => {
  await resumeSession(page, defineMatchingScenario(longestTerms));

  await matchTerms(page, longestTerms);
  await pressButtons(page, 'Summary');

  await expect(page.getByRole('img', { name: '5 / 5 correct' })).toBeVisible();
});
