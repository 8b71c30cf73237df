import { useStore } from 'zustand';

import type { Settings } from '../services/settings/Settings';
import { useServices } from './ServicesContext';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings.store, (state) => state.settings[name]);
}
