import { useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

import type { TabName } from '../routes';

/** Returns a function that shows a tab as the user left it. A path would reset the tab's stack. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (tabName) =>
      navigation.dispatch({
        type: 'NAVIGATE',
        payload: { name: '(tabs)', params: { screen: tabName }, pop: true },
      }),
    [navigation],
  );
}
