import { type NameError, validateName } from '../../lib/validateName';
import type { Station } from './Station';
import { findStreamUrlError, normalizeStreamUrl, type StreamUrlError } from './streamUrl';

export interface CustomStationInput {
  name: string;
  streamUrl: string;
}

export interface CustomStationErrors {
  name?: NameError;
  streamUrl?: StreamUrlError | 'duplicate' | 'limitReached';
}

export function normalizeCustomStationInput(input: CustomStationInput): CustomStationInput {
  return {
    name: input.name.replace(/\s+/g, ' ').trim(),
    streamUrl: normalizeStreamUrl(input.streamUrl),
  };
}

/** `input` is normalized, and `otherStations` excludes the station being edited. */
export function findCustomStationErrors(
  input: CustomStationInput,
  otherStations: readonly Station[],
): CustomStationErrors | undefined {
  const isDuplicate = otherStations.some((station) => station.streamUrl === input.streamUrl);
  const errors: CustomStationErrors = {
    name: validateName(input.name, []) ?? undefined,
    streamUrl: isDuplicate ? 'duplicate' : findStreamUrlError(input.streamUrl),
  };
  return errors.name || errors.streamUrl ? errors : undefined;
}
