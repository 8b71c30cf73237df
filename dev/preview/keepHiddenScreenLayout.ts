/**
 * In a browser, the navigators hide a covered screen with `display: none`. FlashList then measures
 * every row as 0 px and mounts all of them. On Android a covered screen keeps its layout, and this
 * rule makes the preview do the same.
 */
export function keepHiddenScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `#root div[style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
