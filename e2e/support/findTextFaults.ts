/**
 * Runs in the page. Lists text that an ancestor or the window cuts off, and text that overlaps
 * other text. Only a row of fixed height may end in an ellipsis, and its label must be whole.
 */
export function findTextFaults(): string[] {
  const TOLERANCE = 2;
  const faults: string[] = [];
  const words: { text: string; rect: DOMRect; node: Node; layer: Element | null }[] = [];

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScrollable(element: Element, axis: 'overflowX' | 'overflowY'): boolean {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);
  }

  function isCutOff(rect: DOMRect, ancestors: Element[], axis: 'overflowX' | 'overflowY'): boolean {
    const [start, end] = axis === 'overflowX' ? ['left', 'right'] : ['top', 'bottom'];
    for (const ancestor of ancestors) {
      if (isScrollable(ancestor, axis)) return false;
      if (getComputedStyle(ancestor)[axis] === 'visible') continue;
      const bounds = ancestor.getBoundingClientRect();
      if (rect[start] < bounds[start] - TOLERANCE || rect[end] > bounds[end] + TOLERANCE)
        return true;
    }
    return false;
  }

  function isTruncated(element: Element): boolean {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (webkitLineClamp !== 'none') return element.scrollHeight > element.clientHeight * 1.2;
    return textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth;
  }

  /** One em high, since a font's own ascent and descent may exceed the line height. */
  function getWordRects(node: Node, element: Element): DOMRect[] {
    const height = parseFloat(getComputedStyle(element).fontSize);
    return [...node.textContent.matchAll(/\S+/g)].flatMap((word) => {
      const range = document.createRange();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()].map(
        (rect) => new DOMRect(rect.x, rect.y + (rect.height - height) / 2, rect.width, height),
      );
    });
  }

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const text = node.textContent.trim();
    const isIconGlyph = /^\p{Private_Use}$/u.test(text);
    const isShown =
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[inert]');
    if (text === '' || isIconGlyph || !isShown) continue;
    if (isTruncated(element)) {
      const isInLabel = element.closest('[tabindex][aria-label]')?.ariaLabel.includes(text);
      if (!isInLabel) faults.push(`truncated: ${text}`);
      continue;
    }
    const ancestors = listAncestors(element);
    // Text in different scrolling or floating layers passes over each other by design.
    const layer = ancestors.find(
      (ancestor) =>
        isScrollable(ancestor, 'overflowY') || ancestor.matches('[data-testid=snackbar]'),
    );
    for (const rect of getWordRects(node, element)) {
      if (isCutOff(rect, ancestors, 'overflowX') || isCutOff(rect, ancestors, 'overflowY')) {
        faults.push(`cut off: ${text}`);
      }
      words.push({ text, rect, node, layer });
    }
  }

  for (const [index, first] of words.entries()) {
    for (const second of words.slice(index + 1)) {
      const width =
        Math.min(first.rect.right, second.rect.right) - Math.max(first.rect.x, second.rect.x);
      const height =
        Math.min(first.rect.bottom, second.rect.bottom) - Math.max(first.rect.y, second.rect.y);
      const isSameLayer = first.layer === second.layer && first.node !== second.node;
      if (isSameLayer && width > TOLERANCE && height > TOLERANCE) {
        faults.push(`overlap: ${first.text} / ${second.text}`);
      }
    }
  }
  return faults;
}
