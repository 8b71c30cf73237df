import { findDifferentNames, findMissingNames, matchNames } from './nameSets';
import type { SourceFile } from './projectFiles';
import { readDeclarations, readMemberNames } from './readDeclarations';

const KOTLIN_FUNCTION =
  /\b(Async)?Function(?:<[^(]*>)?\("(\w+)"\)(?:[ .]Coroutine(?:<[^{]*>)?)? \{([^{}(]*?->)?/g;
const TYPESCRIPT_BINDING = /requireNativeModule<(\w+)>\('(\w+)'\)/;

function formatFunction(name: string, isAsync: boolean, parameterCount: number): string {
  return `${isAsync ? 'async ' : ''}${name}(${parameterCount} parameters)`;
}

function readKotlinNames(text: string): string[] {
  const functions = [...text.matchAll(KOTLIN_FUNCTION)].map(([, prefix, name = '', header]) => {
    // Expo supplies a trailing Promise parameter itself.
    const parameterTypes = matchNames(header ?? '', /\w+: (\w+)/g);
    const parameterCount = parameterTypes.filter((type) => type !== 'Promise').length;
    return formatFunction(name, prefix !== undefined, parameterCount);
  });
  return [...functions, ...readKotlinEvents(text).map((name) => `event ${name}`)];
}

function readKotlinEvents(text: string): string[] {
  return matchNames(matchNames(text, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g);
}

function readTypeScriptNames(text: string, typeName: string): string[] {
  const functions = (readDeclarations(text).get(typeName) ?? []).map(({ name, signature }) =>
    signature ? formatFunction(name, signature.isAsync, signature.parameterCount) : name,
  );
  const eventTypeName = new RegExp(`${typeName} extends NativeModule<(\\w+)>`).exec(text)?.[1];
  const events = eventTypeName ? readMemberNames(text, eventTypeName) : [];
  return [...functions, ...events.map((name) => `event ${name}`)];
}

/** Compares each Kotlin module definition with the TypeScript type that is bound to its name. */
export function compareModuleNames(
  kotlinFiles: SourceFile[],
  typeScriptFiles: SourceFile[],
): string[] {
  const bindings = typeScriptFiles.flatMap((file) => {
    const [, typeName, moduleName] = TYPESCRIPT_BINDING.exec(file.text) ?? [];
    return typeName && moduleName ? [{ ...file, typeName, moduleName }] : [];
  });
  const definitions = kotlinFiles.flatMap((file) =>
    matchNames(file.text, /\bName\("(\w+)"\)/g).map((moduleName) => ({ ...file, moduleName })),
  );

  const problems = findDifferentNames(
    { origin: 'a Kotlin Name()', names: definitions.map(({ moduleName }) => moduleName) },
    { origin: 'a requireNativeModule call', names: bindings.map(({ moduleName }) => moduleName) },
  );
  for (const { filePath, text, moduleName } of definitions) {
    const binding = bindings.find((candidate) => candidate.moduleName === moduleName);
    if (!binding) continue;
    const usedEvents = matchNames(text, /\b(?:sendEvent|On(?:Start|Stop)Observing)\(\s*"(\w+)"/g);
    problems.push(
      ...findDifferentNames(
        { origin: filePath, names: readKotlinNames(text) },
        { origin: binding.filePath, names: readTypeScriptNames(binding.text, binding.typeName) },
      ),
      ...findMissingNames(
        { origin: filePath, names: usedEvents },
        { origin: 'its Events()', names: readKotlinEvents(text) },
      ),
    );
  }
  return problems;
}
