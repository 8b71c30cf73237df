import type { Language } from './languages';
import en from './locales/en.json';

export function loadLocale(_language: Language): object {
  return en;
}
