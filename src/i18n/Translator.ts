import type { Language } from './languages';
import type { TranslationKey, TranslationParams } from './TranslationKey';

export interface Translator {
  language: Language;
  translate: (key: TranslationKey, params?: TranslationParams) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** "1 h 32 min". For "1:32:00", use `formatClockDuration`. */
  formatDuration: (durationMs: number) => string;
  /** "1 minute 27 seconds", for accessibility labels. */
  formatSpokenDuration: (durationMs: number) => string;
  formatTimeOfDay: (timeMs: number) => string;
  formatDate: (timeMs: number) => string;
}
