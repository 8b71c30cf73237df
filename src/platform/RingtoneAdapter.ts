export interface RingtoneSource {
  uri: string;
  fileName: string;
  /** A removable file is copied first, so that the phone still rings without its volume. */
  isRemovable: boolean;
}

export interface RingtoneAdapter {
  /** True when the user has granted the "modify system settings" permission. */
  hasPermission(): boolean;
  /** Resolves when the system screen opens. The system reports no result. */
  openPermissionScreen(): Promise<void>;
  /** Rejects without the permission, or when `source.uri` cannot be read. */
  setRingtone(source: RingtoneSource): Promise<void>;
}
