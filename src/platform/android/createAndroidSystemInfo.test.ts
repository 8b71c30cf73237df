import { getLocales } from 'expo-localization';
import { NativeModules, Platform } from 'react-native';

import { createFakeNativeSystemControls } from './testing/createFakeNativeSystemControls';

jest.unmock('react-native/Libraries/Linking/Linking');

const { AppLanguage } = createFakeNativeSystemControls();
const IntentAndroid = { openURL: jest.fn(async () => true) };
globalThis.expo.modules.AppLanguage = AppLanguage;
globalThis.expo.modules.ExponentConstants = { manifest: '{"version":"1.2.3","extra":{}}' };
NativeModules.IntentAndroid = IntentAndroid;

const systemInfo = jest.requireActual('./createAndroidSystemInfo').createAndroidSystemInfo();

test('getBuildInfo holds the versions and model, and no device identifier', () => {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValueOnce({
    Release: '15',
    Manufacturer: 'Fairphone',
    Model: 'FP5',
    Serial: 'A1B2C3',
  });

  expect(systemInfo.getBuildInfo()).toEqual({
    appVersion: '1.2.3',
    androidVersion: '15',
    manufacturer: 'Fairphone',
    model: 'FP5',
    bugReportEmail: '',
  });
});

test('getSystemLanguageTags returns the system locales from API 33', () => {
  AppLanguage.getSystemLanguageTags.mockReturnValueOnce(['pt-PT', 'uk-UA']);

  expect(systemInfo.getSystemLanguageTags()).toEqual(['pt-PT', 'uk-UA']);
});

test('getSystemLanguageTags returns the tags of expo-localization below API 33', () => {
  AppLanguage.getSystemLanguageTags.mockReturnValueOnce(null);

  expect(systemInfo.getSystemLanguageTags()).toEqual([getLocales()[0].languageTag]);
});

test.each(['zh-Hans', null])('setAppLanguageTag passes %s to the module', async (languageTag) => {
  await systemInfo.setAppLanguageTag(languageTag);

  expect(AppLanguage.setAppLanguageTag).toHaveBeenLastCalledWith(languageTag);
});

test('openMailDraft opens the URL and resolves to true', async () => {
  await expect(systemInfo.openMailDraft('mailto:?subject=Bug')).resolves.toBe(true);
  expect(IntentAndroid.openURL).toHaveBeenCalledWith('mailto:?subject=Bug');
});

test('openMailDraft resolves to false when no activity handles the URL', async () => {
  IntentAndroid.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(systemInfo.openMailDraft('mailto:')).resolves.toBe(false);
});
