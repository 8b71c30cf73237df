const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' });

/** Natural order: 2 before 10, ignoring case. Code units break ties, so the order is total. */
export function compareNames(left: string, right: string): number {
  return collator.compare(left, right) || Number(left > right) - Number(left < right);
}
