const MAX_BYTECODE_BYTES = 7_500_000;

export interface BundleSummary {
  /** The source map's paths, relative to the project. */
  sourcePaths: string[];
  /** Undefined where the Hermes compiler does not run. */
  bytecodeBytes?: number;
}

export function findBundleProblems({ sourcePaths, bytecodeBytes = 0 }: BundleSummary): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => /^\/?(dev|tests|bench|src\/.*\/testing)\//.test(sourcePath))
    .map((sourcePath) => `The bundle contains the development file ${sourcePath}`);
  // Without this, a change in the form of the paths would hide every development file.
  if (!sourcePaths.some((sourcePath) => /^\/?index\.ts$/.test(sourcePath))) {
    problems.push('The source map does not list index.ts relative to the project');
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`bytecodeBytes=${bytecodeBytes} exceeds the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
