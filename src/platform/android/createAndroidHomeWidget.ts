import { getNativeHomeWidget } from '../../../modules/home-widget';
import type { HomeWidget } from '../HomeWidget';

export function createAndroidHomeWidget(): HomeWidget {
  const nativeWidget = getNativeHomeWidget();
  return {
    writeSnapshot: (snapshot) => nativeWidget.writeSnapshot(JSON.stringify(snapshot)),
    addShuffleListener(listener) {
      const subscription = nativeWidget.addListener('onShufflePress', listener);
      return () => subscription.remove();
    },
  };
}
