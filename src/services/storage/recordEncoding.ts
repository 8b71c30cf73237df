import { z } from 'zod';

import type { KeyValueEntry } from '../../platform/KeyValueStore';

/** At most 750 KB of UTF-8. Android cannot read back a value over about 2 MB. */
export const MAX_CHUNK_LENGTH = 250_000;
const MAX_CHUNK_COUNT = 1000;

const chunkHeaderSchema = z.object({
  chunkCount: z.int().min(1).max(MAX_CHUNK_COUNT),
});

export function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}/${index}`);
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair, since SQLite would replace each half with U+FFFD. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores a short `text` under `key`, and a long one as a header under `key` plus numbered chunks.
 * Chunks left over from `previousChunkCount` are emptied in the same write.
 */
export function encodeEntries(
  key: string,
  text: string,
  previousChunkCount: number,
): { entries: KeyValueEntry[]; chunkCount: number } {
  const chunks = text.length > MAX_CHUNK_LENGTH ? splitIntoChunks(text) : [];
  const chunkCount = chunks.length;
  const chunkEntries = getChunkKeys(key, Math.max(chunkCount, previousChunkCount)).map(
    (chunkKey, index): KeyValueEntry => [chunkKey, chunks[index] ?? ''],
  );
  const head = chunkCount > 0 ? JSON.stringify({ chunkCount }) : text;
  return { entries: [[key, head], ...chunkEntries], chunkCount };
}

/** Returns 0 when `head` is the record itself and not a chunk header. */
export function parseChunkCount(head: string): number {
  if (!head.startsWith('{"chunkCount"')) return 0;
  return chunkHeaderSchema.safeParse(parseJson(head)).data?.chunkCount ?? 0;
}

/** Returns undefined for invalid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
