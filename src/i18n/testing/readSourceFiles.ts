import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../..');

/** Returns every TypeScript file of `src/` that ships, with its path relative to `src/`. */
export function readSourceFiles(): { path: string; text: string }[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|\btesting\b/.test(path))
    .map((path) => ({ path, text: readFileSync(join(SOURCE_DIRECTORY, path), 'utf8') }));
}
