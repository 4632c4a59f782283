/// <reference lib="dom" />

/**
 * On a phone, a covered screen keeps its layout. In a browser the navigator sets `display: none`, so
 * a list there measures its rows as zero high, and renders all of them.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    content-visibility: hidden;
  }`;
  document.head.append(style);
}
