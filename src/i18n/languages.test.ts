import { resolveLanguage, resolveLocaleTag } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['ja-JP'], 'en'],
  [['ja-JP', 'uk-UA'], 'uk'],
  [[], 'en'],
])('resolveLanguage(%j) is %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

test.each([
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
  ['en', ['en-US-u-mu-celsius'], 'en-US'],
  ['uk', ['en-GB'], 'uk'],
])('resolveLocaleTag(%s, %j) is %s', (language, languageTags, expected) => {
  expect(resolveLocaleTag(language, languageTags)).toBe(expected);
});
