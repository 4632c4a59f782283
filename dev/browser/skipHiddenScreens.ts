/// <reference lib="dom" />

/**
 * On a phone, a covered screen or an inactive tab keeps its layout and is not drawn. In a browser,
 * the navigator gives a covered screen `display: none`, so a list there measures its rows as zero
 * high and renders all of them, and it draws every inactive tab behind the active one.
 */
export function skipHiddenScreens(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden="true"][style*="display: none"], [style*="z-index: -1"] {
      display: flex !important;
      content-visibility: hidden;
    }`;
  document.head.append(style);
}
