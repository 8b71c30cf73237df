import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TranslationKey, TranslationParams } from '../../i18n/TranslationKey';

/** A brief message for the snackbar. It holds keys, so it renders in the current language. */
export interface Notice {
  messageKey: TranslationKey;
  params?: TranslationParams;
  isError?: boolean;
  action?: { labelKey: TranslationKey; onPress: () => void };
}

export interface NoticeService {
  store: StoreApi<{ notice: Notice | null }>;
  /** Replaces the visible notice. */
  showNotice(notice: Notice): void;
  /** Has no effect when a newer notice has replaced `notice`. */
  dismissNotice(notice: Notice): void;
}

export function createNoticeService(): NoticeService {
  const store = createStore<{ notice: Notice | null }>(() => ({ notice: null }));
  return {
    store,
    showNotice: (notice) => store.setState({ notice }),
    dismissNotice(notice) {
      if (store.getState().notice === notice) store.setState({ notice: null });
    },
  };
}
