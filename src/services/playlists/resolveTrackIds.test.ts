import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';
import { resolveTrackIds } from './resolveTrackIds';

test.each([
  ['OLD/Music/a.mp3', ['NEW/Music/a.mp3', 'OLD/Music/a.mp3'], 'OLD/Music/a.mp3'],
  ['OLD/Music/a.mp3', ['internal/Backup/Music/a.mp3', 'NEW/Music/a.mp3'], 'NEW/Music/a.mp3'],
  ['OLD/Music/a.mp3', ['internal/Card/music/A.mp3'], 'internal/Card/music/A.mp3'],
  ['OLD/Music/a.mp3', ['internal/X/Music/a.mp3', 'internal/Y/Music/a.mp3'], undefined],
  ['OLD/01.mp3', ['NEW/01.mp3'], 'NEW/01.mp3'],
  ['OLD/01.mp3', ['internal/Audiobooks/Dune/01.mp3'], undefined],
])('%s among %j resolves to %s', async (trackId, knownIds, expectedId) => {
  const catalog = { getKnownTrackIds: () => knownIds };
  const resolvedIds = await resolveTrackIds([trackId], catalog, createFakeScheduler());
  expect(resolvedIds.get(trackId)).toBe(expectedId);
});
