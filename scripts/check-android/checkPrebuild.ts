import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { EXPECTED_GRADLE_PROPERTIES, EXPECTED_MANIFEST_ENTRIES } from './expectedManifest';
import { flattenManifest } from './flattenManifest';
import { findDifferentNames, findMissingNames } from './nameSets';
import { PROJECT_DIRECTORY, readText } from './projectFiles';
import { EXPO_CLI, runNodeScript } from './runNodeScript';

/** Runs prebuild on a copy, which leaves package.json and an existing android/ untouched. */
export function checkPrebuild(outputDirectory: string): string[] {
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runNodeScript(EXPO_CLI, ['prebuild', '--platform', 'android', '--no-install'], outputDirectory);

  const mainDirectory = path.join(outputDirectory, 'android/app/src/main');
  const manifest = readText(path.join(mainDirectory, 'AndroidManifest.xml'));
  const gradleProperties = readText(path.join(outputDirectory, 'android/gradle.properties'));
  const iconPath = 'res/drawable/media3_notification_small_icon.xml';
  return [
    ...findDifferentNames(
      { origin: 'AndroidManifest.xml', names: flattenManifest(manifest) },
      { origin: 'EXPECTED_MANIFEST_ENTRIES', names: EXPECTED_MANIFEST_ENTRIES },
    ),
    ...findMissingNames(
      { origin: 'EXPECTED_GRADLE_PROPERTIES', names: EXPECTED_GRADLE_PROPERTIES },
      { origin: 'gradle.properties', names: gradleProperties.split(/\r?\n/) },
    ),
    ...(existsSync(path.join(mainDirectory, iconPath)) ? [] : [`${iconPath} was not generated`]),
  ];
}
