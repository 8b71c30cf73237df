import { useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

import type { TabName } from '../routes';

type OpenTab = (tabName: TabName, options?: { isFirstScreen: boolean }) => void;

/** Returns a function that shows a tab as the user left it, or goes back to its first screen. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (tabName, options) => {
      const stackParams = options?.isFirstScreen ? { screen: 'index', pop: true } : undefined;
      navigation.dispatch({
        type: 'NAVIGATE',
        payload: { name: '(tabs)', params: { screen: tabName, params: stackParams }, pop: true },
      });
    },
    [navigation],
  );
}
