import { expect, test } from '@playwright/test';

import { openPreview } from '../support/openPreview';
import { pressButtons, pressTab } from '../support/userActions';

test("no request leaves the preview's origin", async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (webSocket) => origins.add(new URL(webSocket.url()).origin));

  await openPreview(page);
  await pressButtons(page, '10 drills', 'True', 'Close');
  await pressTab(page, 'Study');
  await pressTab(page, 'Reference');
  await pressTab(page, 'Progress');
  await pressTab(page, 'Settings', 'See Premium', /^Unlock for/);

  expect([...origins]).toEqual([baseURL]);
});
