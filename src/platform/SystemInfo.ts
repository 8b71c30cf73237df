/** Holds nothing that identifies the user or the individual device. */
export interface BuildInfo {
  appVersion: string;
  androidVersion: string;
  manufacturer: string;
  model: string;
  /** Empty while the app configuration names no recipient. */
  bugReportEmail: string;
}

export interface SystemInfo {
  getBuildInfo(): BuildInfo;
  /** The system's BCP 47 tags in order of preference, unaffected by `setAppLanguageTag`. */
  getSystemLanguageTags(): string[];
  /** Sets the language of the views that Android draws for the app; null follows the system. */
  setAppLanguageTag(languageTag: string | null): Promise<void>;
  uses24HourClock(): boolean;
  /** Resolves to false when no installed app handles `mailtoUrl`. */
  openMailDraft(mailtoUrl: string): Promise<boolean>;
}
