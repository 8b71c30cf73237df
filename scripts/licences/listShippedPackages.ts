import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, readText } from '../check-android/projectFiles';
import { resolveAutolinking } from '../check-android/resolveAutolinking';
import { EXPO_CLI, runNodeScript } from '../check-android/runNodeScript';

/** Matches a path up to the directory of the innermost package. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function listBundledFiles(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldtone-licences-'));
  try {
    runNodeScript(EXPO_CLI, [
      ...['export', '--platform', 'android', '--no-bytecode', '--source-maps'],
      ...['--output-dir', outputDirectory],
    ]);
    const { fileMetadata } = JSON.parse(readText(path.join(outputDirectory, 'metadata.json')));
    const sourceMapPath = path.join(outputDirectory, `${fileMetadata.android.bundle}.map`);
    return JSON.parse(readText(sourceMapPath)).sources;
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns the directories of the direct, bundled and natively linked packages. */
export function listShippedPackages(): string[] {
  const filePaths = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...listBundledFiles(),
    ...resolveAutolinking().map(({ sourceDirectory }) =>
      path.relative(PROJECT_DIRECTORY, sourceDirectory).replaceAll(path.sep, '/'),
    ),
  ];
  return [...new Set(filePaths.flatMap((file) => file.match(PACKAGE_DIRECTORY_PATTERN) ?? []))];
}
