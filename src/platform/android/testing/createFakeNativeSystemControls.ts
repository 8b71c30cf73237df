/** Modules of modules/system-controls by name. Install them in `globalThis.expo.modules`. */
export function createFakeNativeSystemControls() {
  return {
    AppLanguage: {
      getSystemLanguageTags: jest.fn((): string[] | null => ['en-GB']),
      setAppLanguageTag: jest.fn(async () => undefined),
    },
    Ringtone: {
      canWriteSettings: jest.fn(() => false),
      openWriteSettingsScreen: jest.fn(async () => undefined),
      setRingtone: jest.fn(async () => undefined),
    },
    SystemVolume: {
      getLevel: jest.fn(() => ({ step: 7, maxStep: 15 })),
      setStep: jest.fn(),
    },
  };
}
