import { useOpenTab } from './useOpenTab';

/** Returns a function that shows the Player tab's first screen, which on a wide window is the Queue. */
export function useOpenPlayer(): () => void {
  const openTab = useOpenTab();
  return () => openTab('(player)', { screen: 'index' });
}
