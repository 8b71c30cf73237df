import type { Language } from './languages';

// An import would evaluate every locale at startup.
const LOCALE_LOADERS: Record<Language, () => object> = {
  de: () => require('./locales/de.json'),
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ru: () => require('./locales/ru.json'),
  uk: () => require('./locales/uk.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
};

export function loadLocale(language: Language): object {
  return LOCALE_LOADERS[language]();
}
