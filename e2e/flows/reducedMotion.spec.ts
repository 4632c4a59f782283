import { expect, test, type Page } from '@playwright/test';

import { openPreview } from '../support/openPreview';
import { pressButtons } from '../support/userActions';

/** Flips a card, and returns whether a face was drawn partly turned. */
async function isFlipAnimated(page: Page, reducedMotion: 'reduce' | 'no-preference') {
  await page.emulateMedia({ reducedMotion });
  await openPreview(page);
  await pressButtons(page, '10 flashcards');
  const frontFace = page.locator('[style*="rotateY"]').first();
  const transforms = await frontFace.evaluateHandle((face) => {
    const values: string[] = [];
    new MutationObserver(() => values.push(face.style.transform)).observe(face, {
      attributes: true,
    });
    return values;
  });

  await pressButtons(page, 'Show answer');
  await expect(frontFace).toHaveAttribute('style', /rotateY\(-180deg\)/);
  return (await transforms.jsonValue()).some(
    (transform) => !/rotateY\((0|-180)deg\)/.test(transform),
  );
}

test('a card turns gradually by default', async ({ page }) => {
  expect(await isFlipAnimated(page, 'no-preference')).toBe(true);
});

test('a card turns at once with reduced motion', async ({ page }) => {
  expect(await isFlipAnimated(page, 'reduce')).toBe(false);
});
