import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, BackHandler } from 'react-native';

import type { SystemUi } from '../SystemUi';

/** These calls are cosmetic, and reject when the activity has just been destroyed. */
function ignoreRejection(): void {}

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createAndroidSystemUi(): SystemUi {
  SplashScreen.preventAutoHideAsync().catch(ignoreRejection);
  return {
    hideSplashScreen: SplashScreen.hide,
    setWindowAppearance({ backgroundColor, isDark }) {
      setBackgroundColorAsync(backgroundColor).catch(ignoreRejection);
      // setStyle skips a repeated value, but playback outlives the activity, and a new activity
      // starts with the default style. Setting the opposite value first defeats that cache.
      NavigationBar.setStyle(isDark ? 'dark' : 'light');
      NavigationBar.setStyle(isDark ? 'light' : 'dark');
    },
    performHapticFeedback() {
      performAndroidHapticsAsync(AndroidHaptics.Context_Click).catch(ignoreRejection);
    },
    getAccessibilityTimeoutMs: (timeoutMs) =>
      AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
    addBackListener(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
