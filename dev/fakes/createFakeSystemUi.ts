import type { SystemUi } from '../../src/platform/SystemUi';

export interface FakeSystemUi extends SystemUi {
  state: {
    isSplashScreenVisible: boolean;
    windowAppearance?: { backgroundColor: string; isDark: boolean };
    hapticFeedbackCount: number;
    accessibilityTimeoutMs: number;
  };
  /** Returns false when no listener took the press. */
  pressBack(): boolean;
}

export function createFakeSystemUi(): FakeSystemUi {
  const state: FakeSystemUi['state'] = {
    isSplashScreenVisible: true,
    hapticFeedbackCount: 0,
    accessibilityTimeoutMs: 0,
  };
  const backListeners = new Set<() => void>();
  return {
    state,
    getAccessibilityTimeoutMs: async (timeoutMs) =>
      Math.max(timeoutMs, state.accessibilityTimeoutMs),
    addBackListener(listener) {
      backListeners.add(listener);
      return () => void backListeners.delete(listener);
    },
    pressBack() {
      const listener = [...backListeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
    hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
    setWindowAppearance(appearance) {
      state.windowAppearance = appearance;
    },
    performHapticFeedback() {
      state.hapticFeedbackCount += 1;
    },
  };
}
