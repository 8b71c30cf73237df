import { musicQueueRecordSchema, trackTableSchema } from './playbackRecords';

const TRACK_TABLE = { itemIds: [1, 2], trackIds: ['internal/a.mp3', 'internal/b.mp3'] };

const MUSIC_QUEUE = {
  itemIds: [1, 2],
  shuffledItemIds: [2, 1],
  addedTracks: TRACK_TABLE,
  source: null,
  isEdited: false,
};

test.each([
  ['no change', {}, true],
  ['a short column', { trackIds: ['internal/a.mp3'] }, false],
  ['a track id that is not a string', { trackIds: ['internal/a.mp3', 2] }, false],
  ['a column that is not an array', { itemIds: null }, false],
])('trackTableSchema with %s %j gives success=%s', (_, changes, expected) => {
  expect(trackTableSchema.safeParse({ ...TRACK_TABLE, ...changes }).success).toBe(expected);
});

test.each([
  ['no change', {}, true],
  ['a repeated item id', { itemIds: [1, 1], shuffledItemIds: null }, false],
  ['an unknown shuffled id', { shuffledItemIds: [1, 3] }, false],
  ['a repeated shuffled id', { shuffledItemIds: [1, 1] }, false],
  ['an absent shuffled id', { shuffledItemIds: [1] }, false],
])('musicQueueRecordSchema with %s %j gives success=%s', (_, changes, expected) => {
  expect(musicQueueRecordSchema.safeParse({ ...MUSIC_QUEUE, ...changes }).success).toBe(expected);
});
