import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export interface SourceFile {
  /** Relative to the project, with forward slashes. */
  filePath: string;
  text: string;
}

/** `filePath` is absolute or relative to the project. */
export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Reads the files below `directoryPath` whose path matches `pattern`. */
export function readFiles(directoryPath: string, pattern: RegExp): SourceFile[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directoryPath), { recursive: true })
    .map((relativePath) => `${directoryPath}/${String(relativePath).replaceAll(path.sep, '/')}`)
    .filter((filePath) => pattern.test(filePath) && !filePath.includes('/android/build/'))
    .sort()
    .map((filePath) => ({ filePath, text: readText(filePath) }));
}

export function listModuleDirectories(): string[] {
  return readFiles('modules', /\/expo-module\.config\.json$/).map(({ filePath }) =>
    path.posix.dirname(filePath),
  );
}
