import type { Unsubscribe } from '../lib/createEmitter';

export interface SystemUi {
  hideSplashScreen(): void;
  /** Colours the window behind the views and the buttons of the navigation bar. */
  setWindowAppearance(appearance: { backgroundColor: string; isDark: boolean }): void;
  performHapticFeedback(): void;
  /** Lengthens `timeoutMs` to the "time to take action" of the accessibility settings. */
  getAccessibilityTimeoutMs(timeoutMs: number): Promise<number>;
  /** The most recently added `listener` receives the system's Back action instead of the router. */
  addBackListener(listener: () => void): Unsubscribe;
}
