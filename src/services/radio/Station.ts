import { z } from 'zod';

export const stationSchema = z.object({
  /** The stream URL for a directory station; a generated id for a custom one. */
  id: z.string(),
  source: z.enum(['directory', 'custom']),
  name: z.string(),
  streamUrl: z.string(),
  tags: z.array(z.string()),
  codec: z.string().optional(),
  /** In kbit/s. */
  bitrate: z.number().optional(),
  country: z.string().optional(),
});

export type Station = z.infer<typeof stationSchema>;
