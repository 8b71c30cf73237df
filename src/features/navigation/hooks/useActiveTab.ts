import { useSegments } from 'expo-router';

import { TAB_NAMES, type TabName } from '../routes';

/** Returns the Player's tab while the Queue covers the tabs. */
export function useActiveTab(): TabName {
  const segments: string[] = useSegments();
  return TAB_NAMES.find((tabName) => tabName === segments[1]) ?? '(player)';
}
