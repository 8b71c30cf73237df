import type { BuildInfo, SystemInfo } from '../../src/platform/SystemInfo';

export interface FakeSystemInfo extends SystemInfo {
  state: {
    buildInfo: BuildInfo;
    systemLanguageTags: string[];
    appLanguageTag: string | null;
    uses24HourClock: boolean;
    hasMailApp: boolean;
    openedMailtoUrls: string[];
  };
}

export function createFakeSystemInfo(): FakeSystemInfo {
  const state: FakeSystemInfo['state'] = {
    buildInfo: {
      appVersion: '0.1.0-beta.1',
      androidVersion: '16',
      manufacturer: 'Example',
      model: 'Phone 1',
      bugReportEmail: '',
    },
    systemLanguageTags: ['en-GB'],
    appLanguageTag: null,
    uses24HourClock: true,
    hasMailApp: true,
    openedMailtoUrls: [],
  };
  return {
    state,
    getBuildInfo: () => state.buildInfo,
    getSystemLanguageTags: () => state.systemLanguageTags,
    uses24HourClock: () => state.uses24HourClock,
    async setAppLanguageTag(languageTag) {
      state.appLanguageTag = languageTag;
    },
    async openMailDraft(mailtoUrl) {
      if (state.hasMailApp) state.openedMailtoUrls.push(mailtoUrl);
      return state.hasMailApp;
    },
  };
}
