import { LANGUAGES, type Language } from './languages';
import { listForms, listMessages } from './testing/listMessages';

const PLACEHOLDER_PATTERN = /%\{\w+\}/g;

const INTERNATIONAL_WORDS = 'Foldtone Beta Hz kHz dB MB kbps h min s';
const KEY_CAP_WORDS = 'Ctrl Shift Enter Esc Page Up Down Home End Delete Menu';

/** The words that each language spells as English does. */
const SHARED_WORDS: Record<Exclude<Language, 'en'>, string> = {
  de: 'Album Details Equalizer Genres Indigo Live Name Orange Pause Player Position Radio Timer Version',
  es: 'Radio',
  fr: 'Actions Album Genres Indigo Minutes minute minutes Options Orange Pause Position Radio station stations Version Volume',
  'pt-BR': 'Player Timer Volume',
  ru: '',
  uk: '',
  'zh-Hans': '',
};

const englishMessages = listMessages('en');

function listPlaceholders(text: string): string {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort().join();
}

function listWords(text: string): string[] {
  return text.replace(PLACEHOLDER_PATTERN, '').match(/[a-z]+/gi) ?? [];
}

function listEnglishForms(key: string): string[] {
  return listForms(englishMessages.get(key) ?? '');
}

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = listMessages(language);
  const forms = [...messages].flatMap(([key, message]) =>
    listForms(message).map((text) => ({ key, text })),
  );

  test('has exactly the English keys', () => {
    expect([...messages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
  });

  test('has no empty or padded string', () => {
    expect(forms.filter(({ text }) => text === '' || text !== text.trim())).toEqual([]);
  });

  test('has the English placeholders in every string', () => {
    const mismatches = forms.filter(({ key, text }) =>
      listEnglishForms(key).some((form) => listPlaceholders(form) !== listPlaceholders(text)),
    );

    expect(mismatches).toEqual([]);
  });

  test('has "other" and the plural form of every count from 0 to 200', () => {
    const pluralRules = new Intl.PluralRules(language);
    const categories = new Set([
      'other',
      ...Array.from({ length: 201 }, (_, count) => pluralRules.select(count)),
    ]);

    const missingForms = [...messages]
      .filter(([key]) => typeof englishMessages.get(key) === 'object')
      .flatMap(([key, message]) =>
        [...categories]
          .filter((category) => !Object.hasOwn(Object(message), category))
          .map((category) => `${key}.${category}`),
      );

    expect(missingForms).toEqual([]);
  });

  if (language === 'en') return;

  test('has no string left in English', () => {
    const sharedWords = [INTERNATIONAL_WORDS, KEY_CAP_WORDS, SHARED_WORDS[language]].flatMap(
      listWords,
    );

    const untranslatedForms = forms
      // Most genre names are international; getGenreName.test.ts checks that none is forgotten.
      .filter(({ key }) => !key.startsWith('genres.'))
      .filter(({ key, text }) => listEnglishForms(key).includes(text))
      .filter(({ text }) => listWords(text).some((word) => !sharedWords.includes(word)));

    expect(untranslatedForms).toEqual([]);
  });
});

test('no placeholder has the name of an i18n-js option', () => {
  const optionPattern = /%\{(scope|locale|defaults|defaultValue|missingBehavior)\}/;

  const englishForms = [...englishMessages.values()].flatMap(listForms);

  expect(englishForms.filter((text) => optionPattern.test(text))).toEqual([]);
});
