import { z } from 'zod';

export const boardRecordSchema = z.object({
  device: z.object({ address: z.string(), name: z.string() }).nullable(),
  /** False after the user has disconnected. */
  connectsOnPlayback: z.boolean(),
  isSpectrumEnabled: z.boolean(),
});
