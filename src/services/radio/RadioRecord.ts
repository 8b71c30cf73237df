import { z } from 'zod';

import { stationSchema } from './Station';
import { isHttpUrl } from './streamUrl';

/** The limit of the favourites, and separately of the custom stations. */
export const MAX_SAVED_STATION_COUNT = 2000;

export const radioRecordSchema = z.object({
  favourites: z.array(stationSchema).max(MAX_SAVED_STATION_COUNT),
  customStations: z.array(stationSchema).max(MAX_SAVED_STATION_COUNT),
});

export type RadioRecord = z.infer<typeof radioRecordSchema>;

/** A backup file is outside input, so its URLs are checked as well. */
export const radioBackupSchema = radioRecordSchema.refine(
  ({ favourites, customStations }) =>
    [...favourites, ...customStations].every((station) => isHttpUrl(station.streamUrl)),
  'every streamUrl must be an http or https URL within the length limit',
);
