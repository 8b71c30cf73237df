import type { FileStore } from '../../platform/FileStore';

export type TextFileError = 'tooLarge' | 'readFailed' | 'notUtf8';

export type TextFileResult = { text: string; path: string | null } | { error: TextFileError };

/** Lets the user pick a file of at most `maxMegabytes` and reads it. Resolves to null on cancel. */
export async function pickTextFile(
  fileStore: FileStore,
  maxMegabytes: number,
): Promise<TextFileResult | null> {
  const maxBytes = maxMegabytes * 1024 * 1024;
  try {
    const file = await fileStore.pickFile();
    if (!file) return null;
    if (file.sizeBytes > maxBytes) return { error: 'tooLarge' };
    const text = await file.readText();
    // Some providers report no size.
    if (text.length > maxBytes) return { error: 'tooLarge' };
    // UTF-16 and binary files hold NUL bytes; UTF-8 text does not.
    return text.includes('\0') ? { error: 'notUtf8' } : { text, path: file.path };
  } catch {
    return { error: 'readFailed' };
  }
}
