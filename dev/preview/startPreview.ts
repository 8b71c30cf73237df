import { createServices, type Services } from '../../src/services/createServices';
import { DEFAULT_SETTINGS } from '../../src/services/settings/Settings';
import { getRecordKey } from '../../src/services/storage/loadRecord';
import { createPreviewPlatform } from './createPreviewPlatform';
import { emulateTouchMode } from './emulateTouchMode';
import { keepHiddenScreenLayout } from './keepHiddenScreenLayout';
import type { Preview, Scenario } from './Scenario';
import { SCENARIOS } from './scenarios';

declare global {
  interface Window {
    /** Set once the scenarios have run. Browser tests and the console reach the fakes through it. */
    foldtone: Preview;
  }
}

function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`scenario=${name} is not one of ${Object.keys(SCENARIOS)}`);
  return scenario;
}

/** `query` may hold `scenario`, a comma-separated list, and `settings`, a JSON object. */
export function startPreview(query: URLSearchParams): Services {
  const scenarios = (query.get('scenario') ?? '').split(',').filter(Boolean).map(getScenario);
  const settings = { ...DEFAULT_SETTINGS, ...JSON.parse(query.get('settings') ?? '{}') };

  emulateTouchMode();
  keepHiddenScreenLayout();
  const platform = createPreviewPlatform();
  const settingsRecord = JSON.stringify({ formatVersion: 1, data: settings });
  platform.keyValueStore.values.set(getRecordKey('settings'), settingsRecord);
  for (const scenario of scenarios) scenario.configurePlatform?.(platform);

  const services = createServices(platform);
  void services.restoration.then(async () => {
    if (!scenarios.some((scenario) => scenario.isScanStalled))
      await services.library.rescanLibrary();
    for (const scenario of scenarios) await scenario.runCommands?.({ services, platform });
    window.foldtone = { services, platform };
  });
  return services;
}
