import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ThirdPartyComponent } from '../../src/features/licences/ThirdPartyNotices';
import { PROJECT_DIRECTORY, readText } from '../check-android/projectFiles';

/** These are published from a monorepo with neither a licence file nor an author. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

function readCopyrightLines(packageDirectory: string): string[] {
  const fileName = readdirSync(path.join(PROJECT_DIRECTORY, packageDirectory))
    .sort()
    .find((name) => /^licen[cs]e/i.test(name));
  if (!fileName) return [];
  // The excluded forms are a sentence in lodash's licence and the Apache licence's template.
  const pattern = /^Copyright (?!and related|\[yyyy\]).*/gm;
  return readText(`${packageDirectory}/${fileName}`).match(pattern) ?? [];
}

/** `packageDirectory` is relative to the project. */
export function readPackageNotice(packageDirectory: string): ThirdPartyComponent {
  const { name, license, author, contributors } = JSON.parse(
    readText(`${packageDirectory}/package.json`),
  );
  const people: (string | { name: string })[] = author ? [author] : (contributors ?? []);
  const authorNames = people.map((person) => (typeof person === 'string' ? person : person.name));
  const copyright =
    readCopyrightLines(packageDirectory).join('\n') ||
    (authorNames.length > 0 && `Copyright ${authorNames.join(', ')}`) ||
    (META_PACKAGE_PATTERN.test(name) && META_COPYRIGHT);
  if (!copyright) throw new Error(`${packageDirectory} names no copyright holder`);
  // In "MIT AND OFL-1.1" the second licence is the font's, which EMBEDDED_COMPONENTS lists.
  return { name, licenceId: license.split(' AND ')[0], copyright };
}
