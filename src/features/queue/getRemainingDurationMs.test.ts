import { getRemainingDurationMs, MAX_SUMMED_ITEM_COUNT } from './getRemainingDurationMs';

const catalog = { getTrack: (id) => ({ durationMs: 60_000, isMissing: id === 'missing' }) };

function createItems(trackIds) {
  return trackIds.map((trackId, id) => ({ id, kind: 'track', trackId }));
}

test('the sum includes the current item and omits earlier ones', () => {
  expect(getRemainingDurationMs(createItems(['a', 'b', 'c']), 1, catalog)).toBe(120_000);
});

test('a missing track adds nothing', () => {
  expect(getRemainingDurationMs(createItems(['a', 'missing']), 0, catalog)).toBe(60_000);
});

test('more than MAX_SUMMED_ITEM_COUNT remaining items give 0 without a track lookup', () => {
  const getTrack = jest.fn();
  const items = createItems(Array(MAX_SUMMED_ITEM_COUNT + 1).fill('a'));

  expect(getRemainingDurationMs(items, 0, { getTrack })).toBe(0);
  expect(getTrack).not.toHaveBeenCalled();
});
