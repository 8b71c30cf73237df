/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate every locale at startup. */
import type { Language } from './languages';

const LOCALE_LOADERS: Record<Language, () => object> = {
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  es: () => require('./locales/en.json'),
  fr: () => require('./locales/en.json'),
  'pt-BR': () => require('./locales/en.json'),
  ru: () => require('./locales/en.json'),
  uk: () => require('./locales/uk.json'),
  'zh-Hans': () => require('./locales/en.json'),
};

export function loadLocale(language: Language): object {
  return LOCALE_LOADERS[language]();
}
