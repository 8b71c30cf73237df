/** The genres that may be offered, in display order. Most words that broadcasters type are noise. */
// prettier-ignore
export const GENRES: readonly string[] = [
  'pop', 'rock', 'dance', 'jazz', 'classical', 'hip hop', 'country', 'electronic', 'oldies', 'news',
  'talk', 'house', 'techno', 'trance', 'ambient', 'alternative', 'blues', 'soul', 'funk', 'disco',
  'r&b', 'rap', 'reggae', 'metal', 'punk', 'indie', 'folk', 'latin', 'world', 'lounge', 'chillout',
  'christian', 'gospel', 'schlager', 'salsa', 'swing', 'dubstep', 'sport', 'comedy', 'soundtrack',
  'anime', 'top 40', 'smooth jazz', 'classic rock', 'easy listening', 'drum and bass', 'new age',
  '50s', '60s', '70s', '80s', '90s', '00s',
];

const GENRE_SET = new Set(GENRES);

/** Directories split a genre into words and reorder them: "hip hop" arrives as "hop hip". */
const COMPOUND_GENRES = [
  { tag: 'hip hop', words: ['hip', 'hop'] },
  { tag: 'r&b', words: ['r', 'b'] },
  { tag: 'drum and bass', words: ['drum', 'bass'] },
  { tag: 'top 40', words: ['top', '40'] },
  { tag: 'smooth jazz', words: ['smooth', 'jazz'] },
  { tag: 'classic rock', words: ['classic', 'rock'] },
  { tag: 'easy listening', words: ['easy', 'listening'] },
  { tag: 'adult contemporary', words: ['adult', 'contemporary'] },
  { tag: 'new age', words: ['new', 'age'] },
  { tag: 'new wave', words: ['new', 'wave'] },
];

const TAGS_BY_ALIAS = new Map([
  ['hiphop', 'hip hop'],
  ['rnb', 'r&b'],
  ['dnb', 'drum and bass'],
  ['top40', 'top 40'],
  ['sports', 'sport'],
]);

// prettier-ignore
const FILLER_WORDS = new Set([
  'various', 'varios', 'varied', 'variety', 'misc', 'miscellaneous', 'mixed', 'other', 'null', 'none',
  'unspecified', 'unknown', 'undefined', 'default', 'genre', 'radio', 'music', 'all', 'and', 'the', 'of',
]);

const MAX_TAG_COUNT = 12;

function isMeaningfulWord(word: string): boolean {
  return !FILLER_WORDS.has(word) && !/^[ -~]?$/.test(word);
}

/** Returns the lower-case tags in a directory's free-text `genre`, without filler or repeats. */
export function parseGenreTags(genre: string): string[] {
  const words = genre
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s,;/|()._&-]+/);
  const compounds = COMPOUND_GENRES.filter((compound) =>
    compound.words.every((word) => words.includes(word)),
  );
  const consumedWords = compounds.flatMap((compound) => compound.words);
  const wordTags = words
    .filter((word) => GENRE_SET.has(word) || !consumedWords.includes(word))
    .filter(isMeaningfulWord)
    .map((word) => TAGS_BY_ALIAS.get(word) ?? word);
  return [...new Set([...compounds.map(({ tag }) => tag), ...wordTags])].slice(0, MAX_TAG_COUNT);
}
