import type { ReactNode } from 'react';

import { MenuRow } from '../../../components/MenuRow';
import { Section } from '../../../components/Section';
import { useTranslator } from '../../../components/useTranslator';

export interface BackupCounts {
  playlistCount: number;
  itemCount: number;
  favouriteCount: number;
  customStationCount: number;
  presetCount: number;
}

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
      <MenuRow
        icon="albums-outline"
        label={translate('navigation.playlists')}
        description={translate('common.trackCount', { count: counts.itemCount })}
        value={formatNumber(counts.playlistCount)}
      />
      <MenuRow
        icon="star-outline"
        label={translate('backup.favourites')}
        value={formatNumber(counts.favouriteCount)}
      />
      <MenuRow
        icon="radio-outline"
        label={translate('backup.customStations')}
        value={formatNumber(counts.customStationCount)}
      />
      <MenuRow
        icon="options-outline"
        label={translate('backup.presets')}
        value={formatNumber(counts.presetCount)}
      />
      <MenuRow
        icon="settings-outline"
        label={translate('navigation.settings')}
        value={translate('backup.included')}
      />
    </Section>
  );
}
