import type { Page } from '@playwright/test';

/** Scrolls the foremost vertical scroll view by up to `distance`, and returns how far it moved. */
export function scrollContent(page: Page, distance: number) {
  return page.evaluate((requestedDistance) => {
    const scrollView = [...document.querySelectorAll('div')].findLast(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!scrollView) return 0;
    const startOffset = scrollView.scrollTop;
    scrollView.scrollTop += requestedDistance;
    return scrollView.scrollTop - startOffset;
  }, distance);
}
