import type { Translator } from '../../i18n/Translator';
import { joinDetails } from '../../lib/joinDetails';
import type { Station } from './Station';
import { getUrlHost } from './streamUrl';

const MAX_DESCRIBED_TAG_COUNT = 2;

/** "hip hop" becomes "Hip hop". */
export function formatTag(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}

function formatGenre(tags: readonly string[]): string {
  // "jazz" adds nothing to "smooth jazz".
  const distinctTags = tags.filter((tag) => !tags.some((other) => other.endsWith(` ${tag}`)));
  return formatTag(distinctTags.slice(0, MAX_DESCRIBED_TAG_COUNT).join(', '));
}

/** "Jazz, lounge · 128 kbps · MP3 · DE" from the fields that are known, or else the host. */
export function formatStationDescription(station: Station, { translate }: Translator): string {
  const { tags, bitrate, codec, country, streamUrl } = station;
  const bitrateText = bitrate !== undefined && translate('radio.bitrate', { bitrate });
  return (
    joinDetails(formatGenre(tags), bitrateText, codec, country) || (getUrlHost(streamUrl) ?? '')
  );
}
