import { useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

import type { TabName } from '../routes';

type OpenTab = (tabName: TabName, target?: { screen: string; params?: object }) => void;

/**
 * Returns a function that closes the Queue and shows a tab as the user left it. With a `target`,
 * the tab's stack goes back to that screen, or pushes it when it is absent.
 */
export function useOpenTab(): OpenTab {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (tabName, target) => {
      // `initial: false` keeps the first screen of a tab that has not been opened yet.
      const stackParams = target && { ...target, pop: true, initial: target.screen === 'index' };
      navigation.dispatch({
        type: 'NAVIGATE',
        payload: { name: '(tabs)', params: { screen: tabName, params: stackParams }, pop: true },
      });
    },
    [navigation],
  );
}
