export interface SystemUi {
  hideSplashScreen(): void;
  /** Colours the window behind the views and the buttons of the navigation bar. */
  setWindowAppearance(appearance: { backgroundColor: string; isDark: boolean }): void;
  performHapticFeedback(): void;
}
