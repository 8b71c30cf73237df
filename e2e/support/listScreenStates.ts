import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { ScreenState } from './ScreenState';

const STATES_DIRECTORY = path.join(__dirname, '../states');

/** Collects the `SCREEN_STATES` export of every file in e2e/states. */
export function listScreenStates(): ScreenState[] {
  const requireModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY).flatMap(
    (fileName) => requireModule(path.join(STATES_DIRECTORY, fileName)).SCREEN_STATES,
  );
}
