import type { SystemUi } from '../../src/platform/SystemUi';

export interface FakeSystemUi extends SystemUi {
  state: {
    isSplashScreenVisible: boolean;
    windowAppearance?: { backgroundColor: string; isDark: boolean };
    hapticFeedbackCount: number;
  };
}

export function createFakeSystemUi(): FakeSystemUi {
  const state: FakeSystemUi['state'] = { isSplashScreenVisible: true, hapticFeedbackCount: 0 };
  return {
    state,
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
