import type { Page } from '@playwright/test';

import { openPreview, type PreviewOptions } from '../support/openPreview';

/** How to launch the preview and reach one state of one screen. */
export interface ScreenState extends PreviewOptions {
  navigate?: (page: Page) => Promise<void>;
  /** `npm test` checks the accessibility of the main states, and `npm run check:accessibility` of all. */
  isMain?: boolean;
}

/** States by the base name of their screenshots. */
export type ScreenStates = Record<string, ScreenState>;

export async function openScreenState(
  page: Page,
  state: ScreenState,
  overrides: PreviewOptions = {},
) {
  await openPreview(page, {
    ...state,
    ...overrides,
    settings: { ...state.settings, ...overrides.settings },
  });
  await state.navigate?.(page);
  // Otherwise the last pressed control keeps its hover color.
  await page.mouse.move(0, 0);
}
