import { statSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems } from './findBundleProblems';
import { readText } from './projectFiles';
import { EXPO_CLI, runNodeScript } from './runNodeScript';

/** React Native ships its Linux Hermes compiler for x86-64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export function checkBundle(outputDirectory: string): string[] {
  runNodeScript(EXPO_CLI, [
    ...['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const metadata = JSON.parse(readText(path.join(outputDirectory, 'metadata.json')));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
  const bytecodeBytes = CAN_COMPILE_BYTECODE ? statSync(bundlePath).size : undefined;
  console.log(`Hermes bytecode: ${bytecodeBytes ?? 'not compiled, so unknown'} bytes`);

  return findBundleProblems({
    sourcePaths: JSON.parse(readText(`${bundlePath}.map`)).sources,
    bytecodeBytes,
  });
}
