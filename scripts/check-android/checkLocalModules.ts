import { compareModuleNames } from './compareModuleNames';
import { compareResourceNames } from './compareResourceNames';
import { findDifferentNames, findMissingNames, matchNames } from './nameSets';
import { listModuleDirectories, readFiles, readText, type SourceFile } from './projectFiles';
import { readMemberNames } from './readDeclarations';

const WIDGET_SNAPSHOT_KOTLIN =
  'modules/home-widget/android/src/main/java/app/foldtone/homewidget/WidgetSnapshot.kt';
const WIDGET_SNAPSHOT_TYPESCRIPT = 'src/platform/HomeWidget.ts';

/** Returns the qualified names of the classes that the global `pattern` captures. */
function readClassNames(kotlinFiles: SourceFile[], pattern: RegExp): string[] {
  return kotlinFiles.flatMap(({ text }) => {
    const [packageName] = matchNames(text, /^package (\S+)/gm);
    return matchNames(text, pattern).map((className) => `${packageName}.${className}`);
  });
}

function checkModule(moduleDirectory: string): string[] {
  const kotlinFiles = readFiles(moduleDirectory, /\.kt$/);
  const xmlFiles = readFiles(moduleDirectory, /\.xml$/);
  const configPath = `${moduleDirectory}/expo-module.config.json`;
  const manifestClassNames = xmlFiles.flatMap(({ text }) =>
    matchNames(text, /<(?:activity|provider|receiver|service)\s[^>]*android:name="([\w.]+)"/g),
  );

  return [
    ...compareModuleNames(kotlinFiles, readFiles(moduleDirectory, /\.ts$/)),
    ...compareResourceNames([...kotlinFiles, ...xmlFiles]),
    ...findDifferentNames(
      { origin: configPath, names: JSON.parse(readText(configPath)).android.modules },
      { origin: 'Kotlin', names: readClassNames(kotlinFiles, /^class (\w+) : Module\(\)/gm) },
    ),
    ...findMissingNames(
      { origin: `the manifest of ${moduleDirectory}`, names: manifestClassNames },
      { origin: 'Kotlin', names: readClassNames(kotlinFiles, /^class (\w+)/gm) },
    ),
  ];
}

function checkWidgetSnapshot(): string[] {
  const typeScript = readText(WIDGET_SNAPSHOT_TYPESCRIPT);
  return findDifferentNames(
    {
      origin: WIDGET_SNAPSHOT_KOTLIN,
      names: matchNames(readText(WIDGET_SNAPSHOT_KOTLIN), /json\.get\w+\("(\w+)"\)/g),
    },
    {
      origin: WIDGET_SNAPSHOT_TYPESCRIPT,
      names: ['WidgetSnapshot', 'WidgetLabels', 'WidgetPalette'].flatMap((typeName) =>
        readMemberNames(typeScript, typeName),
      ),
    },
  );
}

/** Compares the names that TypeScript, Kotlin and XML must share in modules/. */
export function checkLocalModules(): string[] {
  return [...listModuleDirectories().flatMap(checkModule), ...checkWidgetSnapshot()];
}
