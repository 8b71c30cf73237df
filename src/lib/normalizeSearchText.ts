const NON_ASCII_PATTERN = /[^ -~]/;
const APOSTROPHE_PATTERN = /['`´‘’ʼ]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose, with what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
  '\u2010': '-',
  '–': '-',
  '—': '-',
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Folds letter case, accents, punctuation and character width, so that "BEYONCÉ" equals "beyonce". */
export function normalizeSearchText(rawText: string): string {
  const text = rawText.replace(APOSTROPHE_PATTERN, '');
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}
