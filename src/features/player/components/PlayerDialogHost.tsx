import { type ReactNode, useState } from 'react';

import { SaveQueueDialog } from '../../queue/components/SaveQueueDialog';
import { SleepTimerSheet } from '../../sleep-timer/components/SleepTimerSheet';
import { OpenPlayerDialogContext, type PlayerDialog } from '../hooks/useOpenPlayerDialog';

/** Holds these dialogs above the screens, since a resize remounts the Player and the Queue. */
export function PlayerDialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<PlayerDialog>();
  const closeDialog = (): void => setDialog(undefined);
  return (
    <OpenPlayerDialogContext value={setDialog}>
      {children}
      {dialog === 'sleepTimer' && <SleepTimerSheet onClose={closeDialog} />}
      {dialog === 'saveQueue' && <SaveQueueDialog onClose={closeDialog} />}
    </OpenPlayerDialogContext>
  );
}
