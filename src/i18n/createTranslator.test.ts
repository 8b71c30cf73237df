import { createTranslator } from './createTranslator';
import type { Language } from './languages';

const EVENING_MS = new Date(2026, 2, 5, 21, 5).getTime();

const create24HourTranslator = (language: Language) => createTranslator(language, () => true);

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeAll(() => Reflect.deleteProperty(Intl, 'PluralRules'));
  afterAll(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ['ru', 1, '1 трек'],
    ['ru', 2, '2 трека'],
    ['ru', 5, '5 треков'],
    ['ru', 11, '11 треков'],
    ['ru', 21, '21 трек'],
    ['uk', 1, '1 трек'],
    ['uk', 2, '2 треки'],
    ['uk', 5, '5 треків'],
    ['uk', 11, '11 треків'],
    ['uk', 21, '21 трек'],
    ['en', 0, '0 tracks'],
    ['fr', 0, '0 titre'],
    ['pt-BR', 0, '0 faixa'],
    ['es', 1_000_000, '1.000.000 pistas'],
    ['zh-Hans', 1, '1 首曲目'],
  ] as const)('the track count in %s for %d is "%s"', (language, count, expected) => {
    const { translate } = create24HourTranslator(language);

    expect(translate('common.trackCount', { count })).toBe(expected);
  });
});

test.each(['%{count}', '{{count}}', '$& $1 $$', '<b>&amp;</b>', 'common.play'])(
  'the playlist name %s is inserted verbatim',
  (name) => {
    const { translate } = create24HourTranslator('en');

    expect(translate('playlists.tracksAdded', { count: 2, name })).toBe(
      `Added 2 tracks to “${name}”`,
    );
  },
);

test.each([
  ['en', '12,345.6'],
  ['de', '12.345,6'],
  ['uk', '12\u00a0345,6'],
] as const)('formatNumber(12345.6) in %s is %s', (language, expected) => {
  expect(create24HourTranslator(language).formatNumber(12345.6)).toBe(expected);
});

test('a numeric parameter in German has German digit grouping', () => {
  const { translate } = create24HourTranslator('de');

  expect(translate('common.trackCount', { count: 50_000 })).toBe('50.000 Titel');
});

test.each([
  ['en', true, /^21:05$/],
  ['en', false, /^9:05\sPM$/],
  ['de', true, /^21:05$/],
  ['zh-Hans', false, /^(下午|晚上)9:05$/],
] as const)('21:05 in %s with uses24HourClock %s matches %s', (language, is24Hour, expected) => {
  expect(createTranslator(language, () => is24Hour).formatTimeOfDay(EVENING_MS)).toMatch(expected);
});

test.each([
  ['de', '5. März 2026'],
  ['zh-Hans', '2026年3月5日'],
] as const)('5 March 2026 in %s is %s', (language, expected) => {
  expect(create24HourTranslator(language).formatDate(EVENING_MS)).toBe(expected);
});

test.each([
  ['en', 5_520_000, '1 h 32 min'],
  ['uk', 5_520_000, '1 год 32 хв'],
  ['de', 3_600_000, '1 Std.'],
  ['ru', 45_000, '45 с'],
] as const)('formatDuration in %s of %d ms is "%s"', (language, durationMs, expected) => {
  expect(create24HourTranslator(language).formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['en', 0, '0 seconds'],
  ['uk', 141_000, '2 хвилини 21 секунда'],
] as const)('formatSpokenDuration in %s of %d ms is "%s"', (language, durationMs, expected) => {
  expect(create24HourTranslator(language).formatSpokenDuration(durationMs)).toBe(expected);
});
