export const LANGUAGES = ['de', 'en', 'es', 'fr', 'pt-BR', 'ru', 'uk', 'zh-Hans'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language in its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  uk: 'Українська',
  'zh-Hans': '简体中文',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split('-')[0];
}

/** Returns the first of `languageTags` that is in `language`, without its extensions. */
export function resolveLocaleTag(language: Language, languageTags: readonly string[]): string {
  const match = languageTags.find((tag) => getPrimarySubtag(tag) === getPrimarySubtag(language));
  return match?.split(/-[a-z]-/i)[0] ?? language;
}

/** Returns the first supported language in `languageTags`, matched by primary subtag, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const subtag = getPrimarySubtag(languageTag);
    const match = LANGUAGES.find((language) => getPrimarySubtag(language) === subtag);
    if (match) return match;
  }
  return 'en';
}
