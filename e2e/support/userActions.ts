import type { Page } from '@playwright/test';

/** The app ignores a tap within 250 ms of the previous one. */
const TAP_INTERVAL_MS = 260;

/** A string must equal the whole accessible name. */
type Name = string | RegExp;

/** Returns a pattern for the accessible names that contain `text`. */
export function matchText(text: string) {
  return new RegExp(RegExp.escape(text));
}

async function pressByRole(page: Page, role: 'button' | 'radio' | 'switch' | 'tab', name: Name) {
  await page.getByRole(role, { name, exact: true }).first().click();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

/** Presses the first button that matches each of `names`, in order. */
export async function pressButtons(page: Page, ...names: Name[]) {
  for (const name of names) await pressByRole(page, 'button', name);
}

export async function pressRadio(page: Page, name: Name) {
  await pressByRole(page, 'radio', name);
}

export async function pressSwitch(page: Page, name: Name) {
  await pressByRole(page, 'switch', name);
}

/** Presses a tab, and then each of `buttonNames`. */
export async function pressTab(page: Page, tabName: Name, ...buttonNames: Name[]) {
  await pressByRole(page, 'tab', tabName);
  await pressButtons(page, ...buttonNames);
}

export async function matchTerms(page: Page, terms: { term: string; definition: string }[]) {
  for (const { term, definition } of terms) {
    await pressRadio(page, term);
    await pressButtons(page, definition);
  }
}

/** Presses Import backup in Settings, and picks a file that contains `text`. */
export async function pickBackupFile(page: Page, text: string) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressTab(page, 'Settings', /^Import backup/);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
