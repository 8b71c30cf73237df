import { createTranslator } from '../../i18n/createTranslator';
import { GENRES } from '../../services/radio/genres';
import { getGenreName } from './getGenreName';

const { translate } = createTranslator('uk', () => true);

test('every offered genre has a Ukrainian name', () => {
  expect(GENRES.filter((tag) => /[a-z]/i.test(getGenreName(tag, translate)))).toEqual([]);
});

test('an unknown tag keeps the text of the directory', () => {
  expect(getGenreName('zydeco', translate)).toBe('Zydeco');
});
