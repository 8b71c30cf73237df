import { normalizeSearchText } from './normalizeSearchText';

export interface TextIndex<Value> {
  addEntry(value: Value, primaryText: string, secondaryText?: string): void;
  /**
   * Returns the values whose texts contain every word of `query`, ignoring case and accents.
   * Those with all words in the primary text come first, then those with some, then the rest,
   * each group in insertion order. A query without words has no results.
   */
  searchEntries(query: string, maxCount: number): Value[];
}

interface Entry<Value> {
  value: Value;
  /** The normalized primary text, followed by the secondary text. */
  text: string;
  primaryLength: number;
}

/** Typing extends the previous query, so each search visits only what the previous one left. */
export function createTextIndex<Value>(): TextIndex<Value> {
  const entries: Entry<Value>[] = [];
  let previous = { query: '', candidates: entries };

  return {
    addEntry(value, primaryText, secondaryText = '') {
      const primary = normalizeSearchText(primaryText);
      const text = [primary, normalizeSearchText(secondaryText)].join('\n');
      entries.push({ value, text, primaryLength: primary.length });
      if (previous.query) previous = { query: '', candidates: entries };
    },

    searchEntries(rawQuery, maxCount) {
      const query = normalizeSearchText(rawQuery).trim();
      if (!query) return [];
      const candidates = query.startsWith(previous.query) ? previous.candidates : entries;
      const result = matchEntries(candidates, query.split(/\s+/), maxCount);
      previous = { query, candidates: result.remainingCandidates };
      return result.values;
    },
  };
}

function matchEntries<Value>(
  candidates: Entry<Value>[],
  words: string[],
  maxCount: number,
): { values: Value[]; remainingCandidates: Entry<Value>[] } {
  const longestWord = words.reduce((left, right) => (right.length > left.length ? right : left));
  const matches: Entry<Value>[] = [];
  const fullMatches: Value[] = [];
  const partialMatches: Value[] = [];
  const secondaryMatches: Value[] = [];

  // The search stops once the best group is full, since no later entry can displace a result.
  const stopIndex = candidates.findIndex((entry) => {
    if (!entry.text.includes(longestWord)) return false;
    const primaryWordCount = countPrimaryWords(entry, words);
    if (primaryWordCount === undefined) return false;
    matches.push(entry);
    if (primaryWordCount === words.length) fullMatches.push(entry.value);
    else if (primaryWordCount > 0) partialMatches.push(entry.value);
    else secondaryMatches.push(entry.value);
    return fullMatches.length >= maxCount;
  });

  return {
    values: fullMatches.concat(partialMatches, secondaryMatches).slice(0, maxCount),
    remainingCandidates: stopIndex < 0 ? matches : matches.concat(candidates.slice(stopIndex + 1)),
  };
}

/** Returns how many of `words` are in the primary text, or undefined when any word is absent. */
function countPrimaryWords(entry: Entry<unknown>, words: string[]): number | undefined {
  let primaryWordCount = 0;
  for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
    const index = entry.text.indexOf(words[wordIndex] ?? '');
    if (index < 0) return undefined;
    if (index < entry.primaryLength) primaryWordCount += 1;
  }
  return primaryWordCount;
}
