import type { Translator } from '../../i18n/Translator';
import type { Station } from './Station';
import { getUrlHost } from './streamUrl';

const MAX_DESCRIBED_TAG_COUNT = 2;

/** "hip hop" becomes "Hip hop". */
export function formatTag(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}

/** "Jazz, lounge · 128 kbps · MP3 · DE" from the fields that are known, or else the host. */
export function formatStationDescription(station: Station, { translate }: Translator): string {
  const parts = [
    formatTag(station.tags.slice(0, MAX_DESCRIBED_TAG_COUNT).join(', ')),
    station.bitrate && translate('radio.bitrate', { bitrate: station.bitrate }),
    station.codec,
    station.country,
  ];
  return parts.filter(Boolean).join(' · ') || (getUrlHost(station.streamUrl) ?? '');
}
