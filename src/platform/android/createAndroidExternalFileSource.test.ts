import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'background' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const FILE_URI = 'content://com.example.files/document/song.mp3';
const listener = jest.fn();
let intentData;
let unsubscribe;

const ExpoLinking = {
  getLinkingURL: () => intentData,
  clearInitialURL: () => (intentData = null),
};
// jest-expo would prefer the fake that expo-linking ships to one in `expo.modules`.
const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) =>
  name === 'ExpoLinking' ? ExpoLinking : requireNativeModule(name);
const { createAndroidExternalFileSource } = jest.requireActual('./createAndroidExternalFileSource');

function subscribeWithIntentData(data) {
  intentData = data;
  listener.mockClear();
  unsubscribe = createAndroidExternalFileSource().addFileListener(listener);
}

function resumeActivity() {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: 'active' });
}

afterEach(() => unsubscribe());

test('the file that started the process is reported once', () => {
  subscribeWithIntentData(FILE_URI);
  resumeActivity();

  expect(listener.mock.calls).toEqual([[FILE_URI]]);
});

test('a new intent for the running activity is reported once', () => {
  subscribeWithIntentData(null);

  intentData = FILE_URI;
  DeviceEventEmitter.emit('url', { url: FILE_URI });
  expect(listener.mock.calls).toEqual([[FILE_URI]]);

  resumeActivity();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an intent that creates the activity in a running process is reported on resume', () => {
  subscribeWithIntentData(null);

  intentData = FILE_URI;
  resumeActivity();

  expect(listener.mock.calls).toEqual([[FILE_URI]]);
});

test('a link with the app scheme is not reported', () => {
  subscribeWithIntentData('foldtone://player');

  expect(listener).not.toHaveBeenCalled();
});
