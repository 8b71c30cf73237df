import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform, type PlatformAndroidStatic } from 'react-native';

import { getNativeAppLanguage } from '../../../modules/system-controls/AppLanguageModule';
import type { BuildInfo, SystemInfo } from '../SystemInfo';

function getBuildInfo(): BuildInfo {
  const { Release, Manufacturer, Model } = (Platform as PlatformAndroidStatic).constants;
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    androidVersion: Release,
    manufacturer: Manufacturer,
    model: Model,
    bugReportEmail: Constants.expoConfig?.extra?.bugReportEmail ?? '',
  };
}

export function createAndroidSystemInfo(): SystemInfo {
  const appLanguage = getNativeAppLanguage();
  return {
    getBuildInfo,
    // From API 33, getLocales starts with the app's own language, which hides the system's.
    getSystemLanguageTags: () =>
      appLanguage.getSystemLanguageTags() ?? getLocales().map((locale) => locale.languageTag),
    setAppLanguageTag: (languageTag) => appLanguage.setAppLanguageTag(languageTag),
    uses24HourClock: () => getCalendars()[0]?.uses24hourClock ?? true,
    openMailDraft: (mailtoUrl) =>
      Linking.openURL(mailtoUrl).then(
        () => true,
        () => false,
      ),
  };
}
