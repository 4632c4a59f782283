import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';

import { SCENARIOS } from '../../dev/scenarios/learnerScenarios';
import { openPreview } from '../support/openPreview';
import { pickBackupFile, pressButtons, pressTab } from '../support/userActions';

async function exportBackupText(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await pressTab(page, 'Settings', /^Export backup/);
  const download = await downloadPromise;
  return readFile(await download.path(), 'utf8');
}

async function readSeenCountText(page: Page) {
  await pressTab(page, 'Progress');
  return page.getByRole('group', { name: /^Seen: / }).textContent();
}

test('an exported backup restores the progress after a reset', async ({ page }) => {
  await openPreview(page, { scenario: SCENARIOS.day30, isPremium: true });
  const expectedText = await readSeenCountText(page);
  const backupText = await exportBackupText(page);
  await pressButtons(page, 'Reset progress', 'Delete my progress');
  await pressTab(page, 'Progress');
  await page.getByRole('heading', { name: /^Answer your first question/ }).waitFor();

  await pickBackupFile(page, backupText);
  await pressButtons(page, 'Replace my data');

  expect(await readSeenCountText(page)).toBe(expectedText);
});
