import { readText } from '../check-android/projectFiles';

/** For each licence, a file in node_modules that holds it, and the first words of its terms. */
const TEXT_SOURCES: Record<string, [filePath: string, firstWords: string]> = {
  '0BSD': ['tslib/LICENSE.txt', 'Permission to use'],
  'Apache-2.0': ['@expo-google-fonts/material-symbols/LICENSE_FONT', 'Apache License'],
  'BSD-2-Clause': ['entities/LICENSE', 'Redistribution and use'],
  'BSD-3-Clause': ['ieee754/LICENSE', 'Redistribution and use'],
  ISC: ['@ungap/structured-clone/LICENSE', 'Permission to use'],
  MIT: ['react/LICENSE', 'Permission is hereby granted'],
  'OFL-1.1': ['@expo-google-fonts/inter/LICENSE_FONT', 'SIL OPEN FONT LICENSE'],
  'Unicode-DFS-2016': ['make-plural/LICENSE', 'Permission is hereby granted'],
};

/** Returns the licence's paragraphs without hard line breaks, so that they wrap on a phone. */
export function readLicenceText(licenceId: string): string[] {
  const source = TEXT_SOURCES[licenceId];
  if (!source) throw new Error(`licenceId=${licenceId} has no entry in TEXT_SOURCES`);
  const [filePath, firstWords] = source;
  const text = readText(`node_modules/${filePath}`);
  const startIndex = text.indexOf(firstWords);
  if (startIndex < 0) throw new Error(`${filePath} does not contain "${firstWords}"`);
  return text
    .slice(startIndex)
    .replace(/^-+\r?$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}
