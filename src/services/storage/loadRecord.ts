import { z } from 'zod';

import type { KeyValueStore } from '../../platform/KeyValueStore';
import { getChunkKeys, parseChunkCount, parseJson } from './recordEncoding';
import type { RecordDefinition } from './StorageService';

export type LoadResult<Data> =
  | { status: 'absent' | 'unreadable' | 'newerVersion' }
  | { status: 'loaded'; data: Data; chunkCount: number }
  | { status: 'damaged'; text: string; chunkCount: number };

const envelopeSchema = z.object({ formatVersion: z.int().min(1), data: z.unknown().optional() });

export function getRecordKey(name: string): string {
  return `foldtone/${name}`;
}

async function readText(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<{ text: string; chunkCount: number }> {
  const head = (await keyValueStore.readValues([key]))[0] ?? '';
  const chunkCount = parseChunkCount(head);
  if (chunkCount === 0) return { text: head, chunkCount };
  const chunks = await keyValueStore.readValues(getChunkKeys(key, chunkCount));
  return { text: chunks.join('') || head, chunkCount };
}

export async function loadRecord<Data>(
  keyValueStore: KeyValueStore,
  definition: RecordDefinition<Data>,
): Promise<LoadResult<Data>> {
  const stored = await readText(keyValueStore, getRecordKey(definition.name)).catch(() => null);
  if (!stored) return { status: 'unreadable' };
  if (stored.text === '') return { status: 'absent' };

  const envelope = envelopeSchema.safeParse(parseJson(stored.text)).data;
  if (!envelope) return { status: 'damaged', ...stored };
  if (envelope.formatVersion > definition.formatVersion) return { status: 'newerVersion' };

  const result = definition.schema.safeParse(envelope.data);
  if (!result.success) return { status: 'damaged', ...stored };
  return { status: 'loaded', data: result.data, chunkCount: stored.chunkCount };
}
