/** Returns the first capture group of every match of the global `pattern`. */
export function matchNames(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export interface NameSet {
  /** Where the names come from, for the message. */
  origin: string;
  names: readonly string[];
}

/** Returns a message for each name of `used` that `declared` lacks. */
export function findMissingNames(used: NameSet, declared: NameSet): string[] {
  return [...new Set(used.names)]
    .filter((name) => !declared.names.includes(name))
    .map((name) => `"${name}" is in ${used.origin} but not in ${declared.origin}`);
}

export function findDifferentNames(first: NameSet, second: NameSet): string[] {
  return [...findMissingNames(first, second), ...findMissingNames(second, first)];
}
