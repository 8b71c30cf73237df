import { useCallback } from 'react';

import { encodeRouteParam } from '../../../lib/routeParam';
import { useOpenTab } from './useOpenTab';

/** Returns a function that opens a directory, or goes back to it when the stack holds it. */
export function useOpenDirectory(): (directoryId: string) => void {
  const openTab = useOpenTab();
  return useCallback(
    (directoryId) =>
      openTab('directories', { screen: 'browse', params: { id: encodeRouteParam(directoryId) } }),
    [openTab],
  );
}
