import { expect, test, type Page } from '@playwright/test';

import { openPreview } from '../support/openPreview';
import { pressButtons, pressRadio, pressTab } from '../support/userActions';

// The other flows run with reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function gradeCards(page: Page, grades: string[]) {
  for (const grade of grades) await pressButtons(page, 'Show answer', grade);
}

test('a session keeps its answers across a reload', async ({ page }) => {
  await openPreview(page);
  await pressTab(page, 'Study', /^Flashcards/);
  await pressRadio(page, '5');
  await pressButtons(page, /^Start/);
  await gradeCards(page, ['Knew it', 'Review again']);

  await page.reload();
  await pressButtons(page, /^Resume, Flashcards · 2 of 5/);
  await gradeCards(page, ['Knew it', 'Knew it', 'Knew it']);

  await expect(page.getByRole('img', { name: '4 / 5 correct' })).toBeVisible();
});

test('a mouse drag grades a card', async ({ page }) => {
  await openPreview(page);
  await pressButtons(page, '10 flashcards', 'Show answer');

  await page.getByRole('button', { name: /^Card back/ }).hover();
  await page.mouse.down();
  await page.mouse.move(360, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('progressbar', { name: '2 of 10' })).toBeVisible();
});
