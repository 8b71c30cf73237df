import type { PreviewPage } from '../support/openPreview';
import type { ScreenState } from '../support/ScreenState';

const path = '/settings/backup';
const pickFile = ({ getControl }: PreviewPage): Promise<void> =>
  getControl('backup.restoreAction').click();

export const SCREEN_STATES: ScreenState[] = [
  { name: 'backup', path, scenarios: ['playlists'] },
  { name: 'backup-preview', path, scenarios: ['backup-file'], reachState: pickFile },
  { name: 'backup-error', path, scenarios: ['empty-file'], reachState: pickFile },
];
