import { parseGenreTags } from './genres';

test.each([
  ['hop hip', ['hip hop']],
  ['Hip-Hop/R&B', ['hip hop', 'r&b']],
  ['hiphop hip hop', ['hip hop']],
  ['bass and drum', ['drum and bass']],
  ['jazz smooth', ['smooth jazz', 'jazz']],
  ["80's, Pop", ['80s', 'pop']],
  ['various null misc', []],
  ['gurbani music', ['gurbani']],
  ['', []],
])('the genre "%s" has the tags %j', (genre, expected) => {
  expect(parseGenreTags(genre)).toEqual(expected);
});
