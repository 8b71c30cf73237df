export const MAX_NAME_LENGTH = 80;

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** Names with equal keys are duplicates: they differ only in case, Unicode form or outer spaces. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns null when `name`, trimmed, has 1 to 80 code points and is not in `existingNames`. */
export function validateName(name: string, existingNames: readonly string[]): NameError | null {
  const length = [...name.trim()].length;
  if (length === 0) return 'empty';
  if (length > MAX_NAME_LENGTH) return 'tooLong';
  const key = getNameKey(name);
  return existingNames.some((existing) => getNameKey(existing) === key) ? 'duplicate' : null;
}

/** Shortens the non-blank `name` and appends " (2)", " (3)"… until `validateName` accepts it. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  const codePoints = [...name.trim()];
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const stem = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = stem.trimEnd() + suffix;
    if (!existingKeys.has(getNameKey(candidate))) return candidate;
  }
}
