import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export function createAndroidAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
