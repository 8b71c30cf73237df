import { DeviceEventEmitter, NativeModules, processColor } from 'react-native';

jest.unmock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo');

NativeModules.AccessibilityInfo = {
  getRecommendedTimeoutMillis: (timeoutMs, callback) => callback(Math.max(timeoutMs, 30_000)),
};

const nativeModules = {
  ExpoHaptics: { performHapticsAsync: jest.fn(async () => undefined) },
  ExpoNavigationBar: { setStyle: jest.fn() },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() },
  ExpoSystemUI: { setBackgroundColorAsync: jest.fn(async () => undefined) },
};
// jest-expo would prefer the fake that expo-navigation-bar ships to one in `expo.modules`.
const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) => nativeModules[name] ?? requireModule(name);
}
const { ExpoHaptics, ExpoNavigationBar, ExpoSplashScreen, ExpoSystemUI } = nativeModules;
const { createAndroidSystemUi } = jest.requireActual('./createAndroidSystemUi');

beforeEach(() => jest.clearAllMocks());

test('the splash screen stays until hideSplashScreen', () => {
  const systemUi = createAndroidSystemUi();
  expect(ExpoSplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(ExpoSplashScreen.hide).not.toHaveBeenCalled();

  systemUi.hideSplashScreen();
  expect(ExpoSplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('a dark appearance sets the window colour and light navigation buttons', () => {
  createAndroidSystemUi().setWindowAppearance({ backgroundColor: 'black', isDark: true });

  expect(ExpoSystemUI.setBackgroundColorAsync).toHaveBeenCalledWith(processColor('black'));
  expect(ExpoNavigationBar.setStyle).toHaveBeenLastCalledWith('light');
});

test('an unchanged appearance still reaches the navigation bar of a new activity', () => {
  const systemUi = createAndroidSystemUi();
  systemUi.setWindowAppearance({ backgroundColor: 'white', isDark: false });
  ExpoNavigationBar.setStyle.mockClear();

  systemUi.setWindowAppearance({ backgroundColor: 'white', isDark: false });

  expect(ExpoNavigationBar.setStyle).toHaveBeenLastCalledWith('dark');
});

test('performHapticFeedback uses view feedback, which needs no VIBRATE permission', () => {
  createAndroidSystemUi().performHapticFeedback();

  expect(ExpoHaptics.performHapticsAsync).toHaveBeenCalledWith('context-click');
});

test('getAccessibilityTimeoutMs returns the longer timeout that the system recommends', async () => {
  await expect(createAndroidSystemUi().getAccessibilityTimeoutMs(4000)).resolves.toBe(30_000);
});

test('Back reaches only the most recent listener that is still subscribed', () => {
  const systemUi = createAndroidSystemUi();
  const listeners = [jest.fn(), jest.fn(), jest.fn()];
  const unsubscribeLast = listeners.map(systemUi.addBackListener).at(-1);

  unsubscribeLast();
  DeviceEventEmitter.emit('hardwareBackPress', {});

  expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([0, 1, 0]);
});
