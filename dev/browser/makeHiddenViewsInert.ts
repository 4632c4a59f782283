/// <reference lib="dom" />

const OUTDATED_VIEWS_SELECTOR =
  '[aria-hidden="true"]:not([inert]):has([tabindex], input), [inert]:not([aria-hidden="true"])';

function updateInertViews(): void {
  document
    .querySelectorAll(OUTDATED_VIEWS_SELECTOR)
    .forEach((view) => view.toggleAttribute('inert'));
}

/**
 * On a phone, `aria-hidden` is enough to keep assistive technology out of a view. A browser still
 * moves keyboard focus into it, unless it is also `inert`.
 */
export function makeHiddenViewsInert(): void {
  new MutationObserver(updateInertViews).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
}
