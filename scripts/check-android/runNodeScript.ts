import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './projectFiles';

export const EXPO_CLI = 'expo/bin/cli';

/** Runs a script in node_modules and returns its standard output. Throws when it fails. */
export function runNodeScript(scriptPath: string, args: string[], cwd = PROJECT_DIRECTORY): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath), ...args],
    {
      cwd,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  );
  if (status !== 0) {
    throw new Error(`${scriptPath} ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
