import { I18n } from 'i18n-js';
import { de, en, es, fr, pt, ru, uk, zh } from 'make-plural/plurals';

import { splitDuration } from '../lib/formatClockDuration';
import type { Language } from './languages';
import { loadLocale } from './loadLocale';
import type { TranslationKey, TranslationParams } from './TranslationKey';
import type { Translator } from './Translator';

// Hermes has no Intl.PluralRules.
const PLURAL_RULES: Record<Language, (count: number) => string> = {
  de,
  en,
  es,
  fr,
  'pt-BR': pt,
  ru,
  uk,
  'zh-Hans': zh,
};

const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

/** `localeTag` may add the region, which decides the form of numbers and dates. */
export function createTranslator(
  language: Language,
  uses24HourClock: () => boolean,
  localeTag: string = language,
): Translator {
  const i18n = new I18n({ [language]: loadLocale(language) }, { locale: language });
  const numberFormat = new Intl.NumberFormat(localeTag);

  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);
  // One pass, so that a placeholder inside a user's text is never expanded.
  i18n.interpolate = (_, message, params) =>
    message.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => {
      const value: unknown = params[name];
      return typeof value === 'number' ? numberFormat.format(value) : String(value);
    });

  function translate(key: TranslationKey, params?: TranslationParams): string {
    return i18n.t(key, params);
  }

  function formatDuration(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    if (hours > 0 && minutes > 0) return translate('time.hoursAndMinutes', { hours, minutes });
    if (hours > 0) return translate('time.hoursShort', { hours });
    if (minutes > 0) return translate('time.minutesShort', { minutes });
    return translate('time.secondsShort', { seconds });
  }

  function formatSpokenDuration(durationMs: number): string {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    return [
      hours > 0 && translate('time.hours', { count: hours }),
      minutes > 0 && translate('time.minutes', { count: minutes }),
      (seconds > 0 || hours + minutes === 0) && translate('time.seconds', { count: seconds }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return {
    language,
    translate,
    formatDuration,
    formatSpokenDuration,
    formatNumber: (value, options) =>
      (options ? new Intl.NumberFormat(localeTag, options) : numberFormat).format(value),
    formatTimeOfDay: (timeMs) =>
      new Intl.DateTimeFormat(localeTag, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock() ? 'h23' : 'h12',
      }).format(timeMs),
    formatDate: (timeMs) =>
      new Intl.DateTimeFormat(localeTag, { year: 'numeric', month: 'long', day: 'numeric' }).format(
        timeMs,
      ),
  };
}
