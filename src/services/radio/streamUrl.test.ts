import { findStreamUrlError, normalizeStreamUrl } from './streamUrl';

const createUrlOfLength = (length) => 'http://example.test/'.padEnd(length, 'a');

test.each([
  ['  HTTPS://example.test/live  ', undefined],
  ['http://[2001:db8::1]:8000/;', undefined],
  ['http://example.test/The Mount', undefined],
  ['  ', 'empty'],
  ['ftp://x', 'unsupportedScheme'],
  ['example.test/live', 'unsupportedScheme'],
  ['http://', 'malformed'],
  ['http://exa mple.test', 'malformed'],
  ['http://example.test:99999/', 'malformed'],
  ['http://example.test/a\nhttp://example.test/b', 'malformed'],
])('the address %j has the error %s', (text, expected) => {
  expect(findStreamUrlError(text)).toBe(expected);
});

test.each([
  [2048, undefined],
  [2049, 'tooLong'],
])('an address of %i characters has the error %s', (length, expected) => {
  expect(findStreamUrlError(createUrlOfLength(length))).toBe(expected);
});

test('normalizeStreamUrl trims and lower-cases the scheme but not the path', () => {
  expect(normalizeStreamUrl(' HTTP://example.test/Live ')).toBe('http://example.test/Live');
});
