import { MAX_TAG_READ_BYTES, readAudioTags, TAG_RANGE_BYTES } from './readAudioTags';
import { createMp3Bytes, FRAME_DURATION_MS } from './testing/createMp3Bytes';

function createFile(bytes, fileName = 'song.mp3') {
  const readRange = jest.fn(async (position, length) =>
    bytes.subarray(position, position + length),
  );
  return { fileName, sizeBytes: bytes.length, readRange };
}

const getLengths = (file) => file.readRange.mock.calls.map(([, length]) => length);

test('UTF-16 ID3v2.3 frames give the text tags and numbers', async () => {
  const frames = { TIT2: 'Їжак', TPE1: 'AC/DC', TALB: '月亮', TRCK: '7/12', TPOS: '2/2' };
  expect(await readAudioTags(createFile(createMp3Bytes(frames)))).toMatchObject({
    title: 'Їжак',
    artist: 'AC/DC',
    album: '月亮',
    trackNo: 7,
    discNo: 2,
  });
});

test('an 8 MB file gives its duration from a few ranges', async () => {
  const file = createFile(createMp3Bytes({ TIT2: 'Long' }, 20_000));
  const { durationMs } = await readAudioTags(file);
  expect(durationMs / (20_000 * FRAME_DURATION_MS)).toBeCloseTo(1, 2);
  expect(getLengths(file).length).toBeLessThanOrEqual(6);
});

test('a tag larger than a range is read in ranges', async () => {
  const file = createFile(createMp3Bytes({ TIT3: 'x'.repeat(100_000), TIT2: 'Late' }));
  expect((await readAudioTags(file)).title).toBe('Late');
  expect(Math.max(...getLengths(file))).toBe(TAG_RANGE_BYTES);
});

test.each(['mp3', 'm4a', 'aac', 'flac', 'ogg', 'opus', 'wav'])(
  'text in a .%s file gives no tags',
  async (extension) => {
    expect(await readAudioTags(createFile(Buffer.from('not audio'), `a.${extension}`))).toEqual({});
  },
);

test('a large file without audio frames is read only up to the limit', async () => {
  const file = createFile(Buffer.alloc(4 * MAX_TAG_READ_BYTES));
  await readAudioTags(file);
  const byteCount = getLengths(file).reduce((total, length) => total + length);
  expect(byteCount).toBeLessThanOrEqual(MAX_TAG_READ_BYTES + TAG_RANGE_BYTES);
});

test('a failed read rejects with its error', async () => {
  const file = createFile(createMp3Bytes({ TIT2: 'Song' }));
  file.readRange.mockRejectedValue(new Error('unplugged'));
  await expect(readAudioTags(file)).rejects.toThrow('unplugged');
});
