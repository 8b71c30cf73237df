import type { Language } from './languages';
import en from './locales/en';

export function loadLocale(_language: Language): object {
  return en;
}
