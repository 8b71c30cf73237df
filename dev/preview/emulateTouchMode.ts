const MAX_TAP_DISTANCE = 16;

/**
 * Makes the mouse act as a finger does on Android: a tap moves focus only into a text field, a
 * swipe presses nothing, and only the app draws a focus ring.
 */
export function emulateTouchMode(): void {
  document.addEventListener('mousedown', (event) => {
    if (!(event.target as Element).matches('input, textarea')) event.preventDefault();
  });

  let pointerDownX = 0;
  function cancelClickAfterSwipe(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.abs(event.clientX - pointerDownX) > MAX_TAP_DISTANCE)
      event.stopPropagation();
  }
  window.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true);
  window.addEventListener('click', cancelClickAfterSwipe, true);

  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; } * { scrollbar-width: none; }';
  document.head.append(style);
}
