import { expect, test } from '@playwright/test';

import { openPreview } from '../support/openPreview';
import { pressButtons, pressTab } from '../support/userActions';

test('a purchase that the dev controls approve survives an offline reload', async ({ page }) => {
  await openPreview(page, { isDevTabHidden: false });
  await pressButtons(page, 'Dev controls', 'pending', 'Dev controls');
  await pressTab(page, 'Settings', 'See Premium', /^Unlock for/);
  await pressButtons(page, 'Dev controls', 'approve pending', 'offline');

  await page.reload();
  await pressTab(page, 'Settings');

  await expect(page.getByRole('heading', { name: 'Your access: Premium, lifetime' })).toBeVisible();
});
