import { useStore } from 'zustand';

import type { Translator } from '../i18n/Translator';
import { useServices } from './ServicesContext';

export function useTranslator(): Translator {
  return useStore(useServices().settings.store, (state) => state.translator);
}
