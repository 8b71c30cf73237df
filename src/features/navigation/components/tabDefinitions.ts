import type { IconName } from '../../../components/Icon';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { TabName } from '../routes';

interface TabDefinition {
  labelKey: TranslationKey;
  icon: IconName;
  selectedIcon: IconName;
}

export const TAB_DEFINITIONS: Record<TabName, TabDefinition> = {
  '(player)': {
    labelKey: 'navigation.player',
    icon: 'play-circle-outline',
    selectedIcon: 'play-circle',
  },
  directories: {
    labelKey: 'navigation.directories',
    icon: 'folder-outline',
    selectedIcon: 'folder',
  },
  playlists: { labelKey: 'navigation.playlists', icon: 'albums-outline', selectedIcon: 'albums' },
  radio: { labelKey: 'navigation.radio', icon: 'radio-outline', selectedIcon: 'radio' },
  settings: { labelKey: 'navigation.settings', icon: 'settings-outline', selectedIcon: 'settings' },
};
