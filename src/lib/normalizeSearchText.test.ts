import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['HALO 2', 'halo 2'],
  ['Beyoncé', 'beyonce'],
  ['Beyonce\u0301', 'beyonce'],
  ['Straße Røyksopp Łódź', 'strasse royksopp lodz'],
  ['Don’t', 'dont'],
  ["Don't Don´t Don`t", 'dont dont dont'],
  ['blink\u2010182 Jay–Z', 'blink-182 jay-z'],
  ['“Heroes”', '"heroes"'],
  ['İstanbul', 'istanbul'],
  ['Ёлка', 'елка'],
  ['ＡＢＣ月亮', 'abc月亮'],
])('%j normalizes to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
