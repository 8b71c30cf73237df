/**
 * Makes the browser treat focus as Android does: a tap moves it only into a text field, and
 * nothing but the app draws a focus ring.
 */
export function emulateTouchMode(): void {
  document.addEventListener('mousedown', (event) => {
    if (!(event.target as Element).matches('input, textarea')) event.preventDefault();
  });
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; } * { scrollbar-width: none; }';
  document.head.append(style);
}
