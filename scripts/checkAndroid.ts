// Checks the Android build as far as that is possible without the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './check-android/checkAutolinking';
import { checkBundle } from './check-android/checkBundle';
import { checkLocalModules } from './check-android/checkLocalModules';
import { checkPrebuild } from './check-android/checkPrebuild';
import { checkTrackPlayer } from './check-android/checkTrackPlayer';

/** Returns one message for each problem. `outputDirectory` is empty and temporary. */
type Check = (outputDirectory: string) => string[];

const CHECKS: Record<string, Check> = {
  modules: checkLocalModules,
  codegen: checkTrackPlayer,
  autolinking: checkAutolinking,
  prebuild: checkPrebuild,
  bundle: checkBundle,
};

function runCheck(check: Check): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldtone-check-'));
  try {
    return check(outputDirectory);
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const check = CHECKS[name];
  const problems = check
    ? runCheck(check)
    : [`Unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`];
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
