import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MenuRow } from '../../../components/MenuRow';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import { useRescan } from '../../library/hooks/useRescan';
import { SettingSwitchRow } from './SettingSwitchRow';

export function LibrarySection(): ReactNode {
  const { library } = useServices();
  const { translate, formatNumber } = useTranslator();
  const scan = useStore(library.store, (state) => state.scan);
  const trackCount = useStore(library.store, (state) => state.catalog.getTrackCount());
  return (
    <Section title={translate('settings.library')}>
      <MenuRow
        label={translate('directories.rescan')}
        icon="refresh-outline"
        value={
          scan.phase === 'listing'
            ? translate('directories.scanning', { count: scan.trackCount })
            : translate('common.trackCount', { count: trackCount })
        }
        onPress={useRescan()}
      />
      <SettingSwitchRow
        name="showFileNames"
        label={translate('settings.showFileNames')}
        description={translate('settings.showFileNamesDescription')}
        icon="document-text-outline"
      />
      <MenuRow
        label={translate('settings.hiddenDirectories')}
        icon="eye-off-outline"
        value={formatNumber(useSetting('hiddenDirectoryIds').length)}
        hasChevron
        onPress={() => router.navigate('/settings/hidden')}
      />
      <MenuRow
        label={translate('backup.title')}
        icon="archive-outline"
        hasChevron
        onPress={() => router.navigate('/settings/backup')}
      />
    </Section>
  );
}
