import { existsSync } from 'node:fs';
import path from 'node:path';

import { BLOCKED_PERMISSIONS, REQUESTED_PERMISSIONS } from './expectedManifest';
import { findDifferentNames, findMissingNames, matchNames } from './nameSets';
import { listModuleDirectories, PROJECT_DIRECTORY, readText } from './projectFiles';
import { resolveAutolinking, type LinkedLibrary } from './resolveAutolinking';

function listNativePackages(): string[] {
  const dependencyNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const hasGradleProject = (packageName: string): boolean =>
    existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'android/build.gradle'));
  return [
    ...dependencyNames.filter(hasGradleProject),
    ...listModuleDirectories().map((directoryPath) => path.basename(directoryPath)),
  ];
}

function readPermissions({ sourceDirectory }: LinkedLibrary): string[] {
  const manifestPath = path.join(sourceDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const pattern = /<uses-permission\s[^>]*android:name="(?:android\.permission\.)?([\w.]+)"/g;
  return matchNames(readText(manifestPath), pattern);
}

/** Checks that every native package is linked, and that none adds an unexpected permission. */
export function checkAutolinking(): string[] {
  const libraries = resolveAutolinking();
  const permissions = libraries
    .flatMap(readPermissions)
    .filter((permission) => !BLOCKED_PERMISSIONS.includes(permission));
  return [
    ...findMissingNames(
      { origin: 'the native packages', names: listNativePackages() },
      { origin: 'the autolinking result', names: libraries.map(({ packageName }) => packageName) },
    ),
    ...findDifferentNames(
      { origin: 'a linked manifest', names: permissions },
      { origin: 'REQUESTED_PERMISSIONS', names: REQUESTED_PERMISSIONS },
    ),
  ];
}
