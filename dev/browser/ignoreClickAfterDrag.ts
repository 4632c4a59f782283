/// <reference lib="dom" />

const MAX_CLICK_DISTANCE = 16;

/**
 * On a phone, a swipe cancels the press of the view under the finger. A mouse drag still ends in a
 * click, which would flip a swiped card.
 */
export function ignoreClickAfterDrag(): void {
  let startX = 0;
  addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
