import { parse, type TNode } from 'txml/txml';

/** txml reads these as HTML raw-text elements, and loops forever when one is not closed. */
const RAW_TEXT_TAG_PATTERN = /<(script|style)/;

/** Returns the element that `xml` starts with, entities undecoded, or undefined if it is malformed. */
export function parseXmlElement(xml: string): TNode | undefined {
  if (RAW_TEXT_TAG_PATTERN.test(xml)) return undefined;
  try {
    const [element] = parse(xml);
    return typeof element === 'object' ? element : undefined;
  } catch {
    return undefined;
  }
}
