import type { Page } from '@playwright/test';

/** Changes the system theme of a running preview, and waits until the app has rendered it. */
export async function switchTheme(page: Page, theme: 'light' | 'dark') {
  // In a browser, Paper fades each control to its new color.
  await page.addStyleTag({ content: '* { transition: none !important; }' });
  await page.emulateMedia({ colorScheme: theme });
  // The next frame delivers the media query event, and the idle period follows React's render.
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 })),
      ),
  );
}
