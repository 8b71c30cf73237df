import { z } from 'zod';

import { effectsPresetSchema, MAX_PRESET_COUNT } from '../effects/EffectsPreset';
import { playlistBackupSchema } from '../playlists/createPlaylistBackupCommands';
import { radioBackupSchema } from '../radio/RadioRecord';
import { settingsSchema } from '../settings/Settings';

export const MAX_BACKUP_FILE_MB = 64;
const FORMAT_NAME = 'foldtone-backup';
const FORMAT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.unknown() });

const backupSchema = z.object({
  /** Only shown in the preview, so an unreadable date does not block the restore. */
  createdAt: z.iso.datetime({ offset: true }).optional().catch(undefined),
  playlists: playlistBackupSchema,
  stations: radioBackupSchema,
  presets: z.array(effectsPresetSchema).max(MAX_PRESET_COUNT),
  settings: settingsSchema,
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupParseFailure =
  | { error: 'notBackup' | 'notUtf8' | 'malformedJson' | 'newerVersion' }
  /** `fieldPath` locates the first invalid value, such as `playlists.2.name`. */
  | { error: 'invalidField'; fieldPath: string };

export function formatBackup(backup: Backup): string {
  const file = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...backup };
  // With U+FFFD escaped here, a literal one shows that the file was saved in another encoding.
  return JSON.stringify(file, null, 1).replaceAll('\uFFFD', '\\ufffd');
}

export function parseBackup(text: string): { backup: Backup } | BackupParseFailure {
  if (!text.includes(FORMAT_NAME)) return { error: 'notBackup' };
  if (text.includes('\uFFFD')) return { error: 'notUtf8' };

  let value: unknown;
  try {
    // `trim` removes a byte order mark, which `JSON.parse` rejects.
    value = JSON.parse(text.trim());
  } catch {
    return { error: 'malformedJson' };
  }

  const header = headerSchema.safeParse(value);
  if (!header.success) return { error: 'notBackup' };
  const formatVersion = Number(header.data.formatVersion);
  if (formatVersion > FORMAT_VERSION) return { error: 'newerVersion' };
  if (formatVersion !== FORMAT_VERSION)
    return { error: 'invalidField', fieldPath: 'formatVersion' };

  const result = backupSchema.safeParse(value);
  if (result.success) return { backup: result.data };
  return { error: 'invalidField', fieldPath: result.error.issues[0]?.path.join('.') ?? '' };
}
