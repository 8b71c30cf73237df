import path from 'node:path';

import { findMissingNames, matchNames } from './nameSets';
import { readFiles, readText } from './projectFiles';
import { readMemberNames } from './readDeclarations';
import { runNodeScript } from './runNodeScript';

const LIBRARY = 'node_modules/react-native-track-player';
const JAVA_PACKAGE = 'com.doublesymmetry.trackplayer';
const KOTLIN = `${LIBRARY}/android/src/main/java/com/doublesymmetry/trackplayer`;
const BINDING = 'src/platform/android/nativeTrackPlayer.ts';
const EVENTS = 'src/platform/android/trackPlayerEvents.ts';
const OPTIONS = 'src/platform/android/trackPlayerOptions.ts';

/** Runs React Native's codegen on the patched specification and returns the Java class. */
function generateJavaSpec(outputDirectory: string): string {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runNodeScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform',
    'android',
    schemaPath,
    `${LIBRARY}/src/NativeTrackPlayer.ts`,
  ]);
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    ...['--platform', 'android', '--schemaPath', schemaPath, '--outputDir', outputDirectory],
    ...['--libraryName', 'TrackPlayerSpec', '--javaPackageName', JAVA_PACKAGE],
  ]);
  const packageDirectory = path.join(outputDirectory, 'java', ...JAVA_PACKAGE.split('.'));
  return readText(path.join(packageDirectory, 'NativeTrackPlayerSpec.java'));
}

function checkMethods(javaSpec: string): string[] {
  const spec = { origin: 'codegen', names: matchNames(javaSpec, /\babstract .*? (\w+)\(/g) };
  const overrides = matchNames(readText(`${KOTLIN}/module/MusicModule.kt`), /override fun (\w+)/g);
  const addedMethods = readMemberNames(readText(BINDING), 'NativeTrackPlayer');
  return [
    ...findMissingNames(spec, { origin: 'MusicModule.kt', names: overrides }),
    ...findMissingNames({ origin: BINDING, names: addedMethods }, spec),
  ];
}

function checkEvents(): string[] {
  const eventEnum = readText(`${LIBRARY}/src/constants/Event.ts`);
  const libraryEvents = matchNames(readText(EVENTS), /\bEvent\.(\w+)/g).flatMap((memberName) =>
    matchNames(eventEnum, new RegExp(`\\b${memberName} = '(.+)'`, 'g')),
  );
  const addedEvents = matchNames(readText(BINDING), /_EVENT = '(.+)'/g);
  const kotlinEvents = matchNames(readText(`${KOTLIN}/module/MusicEvents.kt`), /= "(.+)"/g);
  return findMissingNames(
    { origin: EVENTS, names: [...libraryEvents, ...addedEvents] },
    { origin: 'MusicEvents.kt', names: kotlinEvents },
  );
}

function checkBundleKeys(): string[] {
  const binding = readText(BINDING);
  const keys = [
    ...readMemberNames(binding, 'NativePlayerStatus'),
    ...readMemberNames(binding, 'NativeWaveform'),
    ...matchNames(readText(OPTIONS), /^ {4}(\w+): /gm),
  ];
  const literals = matchNames(readText(`${KOTLIN}/service/MusicService.kt`), /"(\w+)"/g);
  return findMissingNames(
    { origin: 'the player adapter', names: keys },
    { origin: 'MusicService.kt', names: literals },
  );
}

function checkServiceClassName(): string[] {
  const usedNames = readFiles('modules', /\.kt$/).flatMap(({ text }) =>
    matchNames(text, /"(com\.doublesymmetry\.[\w.]+)"/g),
  );
  const manifest = readText(`${LIBRARY}/android/src/main/AndroidManifest.xml`);
  return findMissingNames(
    { origin: 'modules/', names: usedNames },
    { origin: "the player's manifest", names: matchNames(manifest, /android:name="(.+?)"/g) },
  );
}

/** Compares the names that the adapter uses with those of the patched library. */
export function checkTrackPlayer(outputDirectory: string): string[] {
  return [
    ...checkMethods(generateJavaSpec(outputDirectory)),
    ...checkEvents(),
    ...checkBundleKeys(),
    ...checkServiceClassName(),
  ];
}
