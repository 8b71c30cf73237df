// Writes the notices that Settings > About > Third-party licences shows.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ThirdPartyNotices } from '../src/features/licences/ThirdPartyNotices';
import { PROJECT_DIRECTORY } from './check-android/projectFiles';
import { runNodeScript } from './check-android/runNodeScript';
import { EMBEDDED_COMPONENTS } from './licences/embeddedComponents';
import { listShippedPackages } from './licences/listShippedPackages';
import { readLicenceText } from './licences/readLicenceText';
import { readPackageNotice } from './licences/readPackageNotice';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/licences/notices.json');

function createNotices(): ThirdPartyNotices {
  const allComponents = [...EMBEDDED_COMPONENTS, ...listShippedPackages().map(readPackageNotice)];
  const componentsByName = new Map(allComponents.map((component) => [component.name, component]));
  const collator = new Intl.Collator('en', { ignorePunctuation: true });
  const components = [...componentsByName.values()].sort((a, b) =>
    collator.compare(a.name, b.name),
  );
  const licenceIds = [...new Set(components.map(({ licenceId }) => licenceId))].sort();
  return {
    components,
    licenceTexts: Object.fromEntries(licenceIds.map((id) => [id, readLicenceText(id)])),
  };
}

const notices = createNotices();
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
runNodeScript('prettier/bin/prettier.cjs', ['--write', OUTPUT_PATH]);
console.log(`Wrote ${notices.components.length} components to ${OUTPUT_PATH}`);
