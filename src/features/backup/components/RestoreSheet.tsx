import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { useTranslator } from '../../../components/useTranslator';
import type { Backup } from '../../../services/backup/backupFile';
import { BackupContents } from './BackupContents';

interface RestoreSheetProps {
  backup: Backup;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what a validated backup holds, before anything changes. */
export function RestoreSheet({ backup, onConfirm, onClose }: RestoreSheetProps): ReactNode {
  const { translate, formatDate } = useTranslator();
  const { createdAt, playlists, stations, presets } = backup;
  return (
    <Sheet isPadded title={translate('backup.previewTitle')} onClose={onClose}>
      <AppText color="textSecondary">{translate('backup.previewMessage')}</AppText>
      <BackupContents
        title={
          createdAt
            ? translate('backup.previewDate', { date: formatDate(Date.parse(createdAt)) })
            : translate('backup.previewContent')
        }
        counts={{
          playlistCount: playlists.length,
          itemCount: playlists.reduce((sum, { trackIds }) => sum + trackIds.length, 0),
          favouriteCount: stations.favourites.length,
          customStationCount: stations.customStations.length,
          presetCount: presets.length,
        }}
      />
      <ButtonRow justify="flex-end">
        <Button label={translate('common.cancel')} onPress={onClose} />
        <Button variant="primary" label={translate('backup.restore')} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
