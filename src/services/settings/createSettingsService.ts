import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTranslator } from '../../i18n/createTranslator';
import { resolveLanguage, resolveLocaleTag } from '../../i18n/languages';
import type { Translator } from '../../i18n/Translator';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { SystemInfo } from '../../platform/SystemInfo';
import type { StorageService } from '../storage/StorageService';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './Settings';

export interface SettingsState {
  isRestored: boolean;
  settings: Settings;
  /** Replaced when the effective language changes. */
  translator: Translator;
}

export interface SettingsService {
  store: StoreApi<SettingsState>;
  restoreState(): Promise<void>;
  /** Applies `changes` at once and resolves to whether they were stored. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  isWritable(): boolean;
}

interface Dependencies {
  storage: StorageService;
  systemInfo: SystemInfo;
  appLifecycle: AppLifecycle;
}

export function createSettingsService(dependencies: Dependencies): SettingsService {
  const { storage, systemInfo, appLifecycle } = dependencies;

  function selectTranslator(settings: Settings, current?: Translator): Translator {
    const systemTags = systemInfo.getSystemLanguageTags();
    const language = settings.language ?? resolveLanguage(systemTags);
    if (current?.language === language) return current;
    return createTranslator(
      language,
      () => systemInfo.uses24HourClock(),
      resolveLocaleTag(language, systemTags),
    );
  }

  const store = createStore<SettingsState>(() => ({
    isRestored: false,
    settings: DEFAULT_SETTINGS,
    translator: selectTranslator(DEFAULT_SETTINGS),
  }));

  const record = storage.defineRecord({
    name: 'settings',
    formatVersion: 1,
    schema: settingsSchema,
    getData: () => store.getState().settings,
  });

  function applySettings(settings: Settings): void {
    store.setState({
      settings,
      translator: selectTranslator(settings, store.getState().translator),
    });
  }

  // The system language can change while the app is in the background.
  appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) applySettings(store.getState().settings);
  });

  return {
    store,
    isWritable: record.isWritable,
    async restoreState() {
      applySettings((await record.readData()) ?? DEFAULT_SETTINGS);
      store.setState({ isRestored: true });
    },
    updateSettings(changes) {
      const previous = store.getState().settings;
      const settings = { ...previous, ...changes };
      // The parsed copy is discarded, so that unchanged fields keep their identity for selectors.
      settingsSchema.parse(settings);
      applySettings(settings);
      if (settings.language !== previous.language) {
        void systemInfo.setAppLanguageTag(settings.language);
      }
      return record.saveData();
    },
  };
}
