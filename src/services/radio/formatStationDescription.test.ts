import { createTranslator } from '../../i18n/createTranslator';
import { formatStationDescription } from './formatStationDescription';
import { createTestStation } from './testing/createTestStation';

const translator = createTranslator('en', () => true);

test.each([
  [{ tags: ['jazz'], bitrate: 128, codec: 'MP3', country: 'DE' }, 'Jazz · 128 kbps · MP3 · DE'],
  [{ tags: ['jazz', 'blues', 'soul'], codec: 'Ogg' }, 'Jazz, blues · Ogg'],
  [{ tags: ['smooth jazz', 'jazz'] }, 'Smooth jazz'],
  [{ streamUrl: 'http://user:secret@example.test:8000/live' }, 'example.test'],
])('a station with %j is described as "%s"', (fields, expected) => {
  expect(formatStationDescription(createTestStation('A', fields), translator)).toBe(expected);
});
