import { createContext, useContext } from 'react';

export type PlayerDialog = 'sleepTimer' | 'saveQueue';
type OpenPlayerDialog = (dialog: PlayerDialog) => void;

export const OpenPlayerDialogContext = createContext<OpenPlayerDialog | null>(null);

export function useOpenPlayerDialog(): OpenPlayerDialog {
  const openDialog = useContext(OpenPlayerDialogContext);
  if (!openDialog) throw new Error('useOpenPlayerDialog was called outside PlayerDialogHost');
  return openDialog;
}
