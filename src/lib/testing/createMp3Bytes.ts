/** MPEG-1 Layer III at 128 kbit/s and 44.1 kHz, without padding. */
const FRAME_HEADER = [0xff, 0xfb, 0x90, 0x00];
const FRAME_BYTES = 417;
export const FRAME_DURATION_MS = (1152 / 44_100) * 1000;

function createTextFrame([frameId, text]: [string, string]): Buffer {
  const UTF16_ENCODING = 1;
  const body = Buffer.concat([Buffer.of(UTF16_ENCODING), Buffer.from(`\ufeff${text}`, 'utf16le')]);
  const header = Buffer.alloc(10);
  header.write(frameId);
  header.writeUInt32BE(body.length, 4);
  return Buffer.concat([header, body]);
}

/** A silent MP3 file with an ID3v2.3 tag. */
export function createMp3Bytes(textsByFrameId: Record<string, string>, frameCount = 40): Buffer {
  const frames = Buffer.concat(Object.entries(textsByFrameId).map(createTextFrame));
  const sizeBytes = [21, 14, 7, 0].map((shift) => (frames.length >> shift) & 0x7f);
  const audioFrame = Buffer.alloc(FRAME_BYTES);
  audioFrame.set(FRAME_HEADER);
  return Buffer.concat([
    Buffer.from('ID3'),
    Buffer.of(3, 0, 0, ...sizeBytes),
    frames,
    ...Array(frameCount).fill(audioFrame),
  ]);
}
