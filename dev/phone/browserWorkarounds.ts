/** A pointer that has moved further than this was dragging, not pressing. */
const MAX_PRESS_DISTANCE = 10;

/**
 * Reanimated leaves a finished layout animation on its element, and the browser replays it when
 * React moves the element.
 */
function clearFinishedLayoutAnimations(): void {
  document.addEventListener('animationend', ({ animationName, target }) => {
    if (animationName.startsWith('REA') && target instanceof HTMLElement) {
      target.style.animationName = '';
    }
  });
}

/** On a phone a swipe cancels the press under it, but a browser still sends the click. */
function cancelClicksAfterSwipes(): void {
  let pointerDownX = 0;
  document.addEventListener('pointerdown', event => (pointerDownX = event.clientX), true);
  document.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - pointerDownX) > MAX_PRESS_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
}

export function installBrowserWorkarounds(): void {
  clearFinishedLayoutAnimations();
  cancelClicksAfterSwipes();
}
