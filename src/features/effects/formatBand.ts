import type { Translator } from '../../i18n/Translator';

const MILLIBELS_PER_DECIBEL = 100;

/** "60 Hz", "3.6 kHz" or "14 kHz". */
export function formatFrequency(frequencyHz: number, { translate }: Translator): string {
  if (frequencyHz < 1000) return translate('effects.hertz', { value: frequencyHz });
  const value = Number((frequencyHz / 1000).toPrecision(2));
  return translate('effects.kilohertz', { value });
}

/** "+6", "0" or "−2", in decibels. */
export function formatSignedLevel(levelMb: number, { formatNumber }: Translator): string {
  const sign = levelMb > 0 ? '+' : levelMb < 0 ? '−' : '';
  return sign + formatNumber(Math.abs(levelMb) / MILLIBELS_PER_DECIBEL);
}

/** "+6 dB". */
export function formatLevel(levelMb: number, translator: Translator): string {
  return translator.translate('effects.decibels', {
    value: formatSignedLevel(levelMb, translator),
  });
}
