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
  .object({
    kind: z.enum(QUEUE_SOURCE_KINDS),
    id: z.string().optional(),
    name: z.string().optional(),
  })
  .nullable();

/** Two columns with one value a track. Splitting off the directories triples the encoding time. */
export const trackTableSchema = z
  .object({ itemIds: integersSchema, trackIds: stringsSchema })
  .refine(({ itemIds, trackIds }) => itemIds.length === trackIds.length);

export const musicQueueRecordSchema = z
  .object({
    /** In unshuffled order. */
    itemIds: integersSchema,
    /** The same ids in play order; null while shuffle is off. */
    shuffledItemIds: integersSchema.nullable(),
    /** The tracks that the `queueTracks` record lacks. */
    addedTracks: trackTableSchema,
    source: sourceSchema,
    isEdited: z.boolean(),
  })
  .refine(({ itemIds, shuffledItemIds }) => {
    const unusedIds = new Set(itemIds);
    if (unusedIds.size !== itemIds.length) return false;
    if (!shuffledItemIds) return true;
    return shuffledItemIds.every((itemId) => unusedIds.delete(itemId)) && unusedIds.size === 0;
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

export type TrackTable = z.infer<typeof trackTableSchema>;
export type MusicQueueRecord = z.infer<typeof musicQueueRecordSchema>;
export type StationQueueRecord = z.infer<typeof stationQueueRecordSchema>;
export type PositionRecord = z.infer<typeof positionRecordSchema>;
