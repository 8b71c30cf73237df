import { loadLocale } from './loadLocale';

jest.mock('./locales/de.json', () => {
  throw new Error('de.json was evaluated');
});

test('loadLocale("uk") does not evaluate the German locale', () => {
  expect(loadLocale('uk')).toMatchObject({ common: { pause: 'Пауза' } });
  expect(() => loadLocale('de')).toThrow('de.json was evaluated');
});
