import { installFakeNativeModules } from '../../src/platform/android/testing/installFakeNativeModules';
import { pressControls, startApp } from './startApp';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.useFakeTimers();

const { ExpoNetwork } = installFakeNativeModules();

test('opening Radio online requests the Icecast directory and nothing else', async () => {
  const fetch = jest.fn().mockRejectedValue(new Error('The test has no network'));
  Object.assign(globalThis, { fetch });
  ExpoNetwork.getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
  await startApp();

  await pressControls(/^Radio/);

  const hosts = fetch.mock.calls.map(([url]) => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set(['dir.xiph.org']));
});
