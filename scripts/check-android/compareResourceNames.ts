import { findMissingNames, matchNames } from './nameSets';
import type { SourceFile } from './projectFiles';

const VALUE_ELEMENT = /<(bool|color|dimen|integer|string|style) name="([\w.]+)"/g;

/** Returns `type/name` for each resource that exists in every configuration. */
function readDefinedResources({ filePath, text }: SourceFile): string[] {
  const ids = matchNames(text, /"@\+(id\/\w+)"/g);
  const [, type, fileName] = /\/res\/(\w+)\/(\w+)\.xml$/.exec(filePath) ?? [];
  if (type === undefined) return ids;
  if (type !== 'values') return [...ids, `${type}/${fileName}`];
  return [...text.matchAll(VALUE_ELEMENT)].map(([, tagName, name]) => `${tagName}/${name}`);
}

function readUsedResources({ text }: SourceFile): string[] {
  return [
    ...matchNames(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...matchNames(text, /[">]@(\w+\/[\w.]+)/g),
    ...matchNames(text, /\bparent="(\w+)"/g).map((name) => `style/${name}`),
    // A value for one language or mode needs a default.
    ...[...text.matchAll(VALUE_ELEMENT)].map(([, tagName, name]) => `${tagName}/${name}`),
  ];
}

/** Finds the resources that one module's Kotlin and XML files use without a default definition. */
export function compareResourceNames(files: SourceFile[]): string[] {
  const defined = { origin: 'the default resources', names: files.flatMap(readDefinedResources) };
  return files.flatMap((file) =>
    findMissingNames({ origin: file.filePath, names: readUsedResources(file) }, defined),
  );
}
