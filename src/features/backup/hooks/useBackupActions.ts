import { useState } from 'react';

import { useServices } from '../../../components/ServicesContext';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { type Backup, MAX_BACKUP_FILE_MB } from '../../../services/backup/backupFile';
import type {
  BackupFileFailure,
  RestoreOutcome,
} from '../../../services/backup/createBackupService';
import type { Message } from '../../../services/playlists/playlistErrorMessages';

interface Failure {
  titleKey: TranslationKey;
  message: Message;
}

interface BackupActions {
  isBusy: boolean;
  failure?: Failure;
  /** The validated backup that awaits confirmation. */
  pickedBackup?: Backup;
  exportBackup: () => Promise<void>;
  pickBackup: () => Promise<void>;
  confirmRestore: () => Promise<void>;
  cancelRestore: () => void;
}

const FILE_ERROR_KEYS: Record<BackupFileFailure['error'], TranslationKey> = {
  tooLarge: 'backup.errorTooLarge',
  readFailed: 'backup.errorReadFailed',
  notUtf8: 'backup.errorNotUtf8',
  notBackup: 'backup.errorNotBackup',
  malformedJson: 'backup.errorMalformedJson',
  newerVersion: 'backup.errorNewerVersion',
  invalidField: 'backup.errorInvalidField',
};

const RESTORE_FAILURES: Record<Exclude<RestoreOutcome, 'restored'>, Failure> = {
  unavailable: { titleKey: 'backup.restoreFailedTitle', message: ['backup.errorUnavailable'] },
  overLimit: { titleKey: 'backup.restoreFailedTitle', message: ['backup.errorOverLimit'] },
  writeFailed: { titleKey: 'backup.restoreUnsavedTitle', message: ['backup.errorRestoreWrite'] },
};

function describeFileFailure(failure: BackupFileFailure): Failure {
  const fieldPath = 'fieldPath' in failure ? failure.fieldPath : '';
  return {
    titleKey: 'backup.restoreFailedTitle',
    message: [FILE_ERROR_KEYS[failure.error], { fieldPath, limit: MAX_BACKUP_FILE_MB }],
  };
}

export function useBackupActions(): BackupActions {
  const { backup, notices } = useServices();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const [pickedBackup, setPickedBackup] = useState<Backup>();

  async function runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    setFailure(undefined);
    setBusy(true);
    return command().finally(() => setBusy(false));
  }

  return {
    isBusy,
    failure,
    pickedBackup,
    cancelRestore: () => setPickedBackup(undefined),

    async exportBackup() {
      const outcome = await runCommand(backup.exportBackup);
      if (outcome === 'cancelled') return;
      if (outcome === 'saved') return notices.showNotice({ messageKey: 'backup.saved' });
      const key = outcome === 'unavailable' ? 'backup.errorUnavailable' : 'playlists.exportFailed';
      setFailure({ titleKey: 'backup.exportFailedTitle', message: [key] });
    },

    async pickBackup() {
      const result = await runCommand(backup.pickBackup);
      if (!result) return;
      if ('error' in result) setFailure(describeFileFailure(result));
      else setPickedBackup(result.backup);
    },

    async confirmRestore() {
      if (!pickedBackup) return;
      setPickedBackup(undefined);
      const outcome = await runCommand(() => backup.restoreBackup(pickedBackup));
      if (outcome === 'restored') notices.showNotice({ messageKey: 'backup.restored' });
      else setFailure(RESTORE_FAILURES[outcome]);
    },
  };
}
