import type { ReactNode } from 'react';

import type { IconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { Section } from '../../../components/Section';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';

export interface BackupCounts {
  playlistCount: number;
  itemCount: number;
  favouriteCount: number;
  customStationCount: number;
  presetCount: number;
}

const COUNT_ROWS: { field: keyof BackupCounts; icon: IconName; labelKey: TranslationKey }[] = [
  { field: 'playlistCount', icon: 'albums-outline', labelKey: 'navigation.playlists' },
  { field: 'itemCount', icon: 'musical-notes-outline', labelKey: 'backup.playlistItems' },
  { field: 'favouriteCount', icon: 'star-outline', labelKey: 'backup.favourites' },
  { field: 'customStationCount', icon: 'radio-outline', labelKey: 'backup.customStations' },
  { field: 'presetCount', icon: 'options-outline', labelKey: 'backup.presets' },
];

export function BackupContents({
  title,
  counts,
}: {
  title: string;
  counts: BackupCounts;
}): ReactNode {
  const { translate, formatNumber } = useTranslator();
  return (
    <Section title={title}>
      {COUNT_ROWS.map(({ field, icon, labelKey }) => (
        <MenuRow
          key={field}
          icon={icon}
          label={translate(labelKey)}
          value={formatNumber(counts[field])}
        />
      ))}
      <MenuRow
        icon="settings-outline"
        label={translate('navigation.settings')}
        value={translate('backup.included')}
      />
    </Section>
  );
}
