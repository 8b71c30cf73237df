import type { TranslationKey } from '../../i18n/TranslationKey';
import type { QueueSource } from '../../services/playback/PlaybackService';
import { RADIO_TABS, type RadioTab } from '../../services/settings/Settings';

export const RADIO_TAB_LABEL_KEYS: Record<RadioTab, TranslationKey> = {
  search: 'radio.searchTab',
  favourites: 'radio.favouritesTab',
  custom: 'radio.customTab',
};

/** The name is the tab's id and not its label, so that a stored queue follows the language. */
export function createRadioSource(tab: RadioTab): QueueSource {
  return { kind: 'radio', name: tab };
}

export function getRadioSourceLabelKey(source: QueueSource): TranslationKey {
  return RADIO_TAB_LABEL_KEYS[RADIO_TABS.find((tab) => tab === source.name) ?? 'search'];
}
