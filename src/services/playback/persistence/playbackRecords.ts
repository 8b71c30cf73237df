import { z } from 'zod';

import { stationSchema } from '../../radio/Station';
import { QUEUE_SOURCE_KINDS } from '../queue/Queue';

/** Checks a long array several times faster than `z.array`, and does not copy it. */
function createArraySchema<Value>(isValid: (value: unknown) => boolean): z.ZodType<Value[]> {
  return z.custom<Value[]>((values) => Array.isArray(values) && values.every(isValid));
}

const integersSchema = createArraySchema<number>(Number.isSafeInteger);
const stringsSchema = createArraySchema<string>((value) => typeof value === 'string');

const sourceSchema = z
  .object({ kind: z.enum(QUEUE_SOURCE_KINDS), name: z.string().optional() })
  .nullable();

/** `itemIds`, `directoryIndexes` and `fileNames` hold one value an item, in unshuffled order. */
export const musicQueueRecordSchema = z
  .object({
    directoryIds: stringsSchema,
    itemIds: integersSchema,
    directoryIndexes: integersSchema,
    fileNames: stringsSchema,
    /** The item ids in play order; null while shuffle is off. */
    shuffledItemIds: integersSchema.nullable(),
    source: sourceSchema,
    isEdited: z.boolean(),
  })
  .refine(({ directoryIds, itemIds, directoryIndexes, fileNames, shuffledItemIds }) => {
    const unusedIds = new Set(itemIds);
    const columns = [itemIds, directoryIndexes, fileNames, shuffledItemIds ?? itemIds];
    return (
      columns.every((column) => column.length === unusedIds.size) &&
      directoryIndexes.every((index) => index in directoryIds) &&
      (shuffledItemIds ?? []).every((itemId) => unusedIds.delete(itemId))
    );
  });

export const stationQueueRecordSchema = z
  .object({
    items: z.array(z.object({ id: z.int(), station: stationSchema })).min(1),
    source: sourceSchema,
  })
  .nullable();

/** Small, since it is written on every track change and every few seconds of playback. */
export const positionRecordSchema = z.object({
  queueItemId: z.int().nullable(),
  positionMs: z.number().nonnegative(),
  stationItemId: z.int().nullable(),
  repeatMode: z.enum(['off', 'all', 'one']),
});

export type MusicQueueRecord = z.infer<typeof musicQueueRecordSchema>;
export type StationQueueRecord = z.infer<typeof stationQueueRecordSchema>;
export type PositionRecord = z.infer<typeof positionRecordSchema>;
