import { resolveLanguage } from './languages';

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
