import type { Station } from './Station';
import { findStreamUrlError, normalizeStreamUrl, type StreamUrlError } from './streamUrl';

export const MAX_STATION_NAME_LENGTH = 80;

export interface CustomStationInput {
  name: string;
  streamUrl: string;
}

export interface CustomStationErrors {
  name?: 'empty' | 'tooLong';
  streamUrl?: StreamUrlError | 'duplicate' | 'limitReached';
}

export function normalizeCustomStationInput(input: CustomStationInput): CustomStationInput {
  return {
    name: input.name.replace(/\s+/g, ' ').trim(),
    streamUrl: normalizeStreamUrl(input.streamUrl),
  };
}

function findNameError(name: string): CustomStationErrors['name'] {
  if (name === '') return 'empty';
  return [...name].length > MAX_STATION_NAME_LENGTH ? 'tooLong' : undefined;
}

/** `input` is normalized, and `otherStations` excludes the station being edited. */
export function findCustomStationErrors(
  input: CustomStationInput,
  otherStations: readonly Station[],
): CustomStationErrors | undefined {
  const isDuplicate = otherStations.some((station) => station.streamUrl === input.streamUrl);
  const errors: CustomStationErrors = {
    name: findNameError(input.name),
    streamUrl: isDuplicate ? 'duplicate' : findStreamUrlError(input.streamUrl),
  };
  return errors.name || errors.streamUrl ? errors : undefined;
}
