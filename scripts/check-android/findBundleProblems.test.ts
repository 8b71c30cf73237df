import { findBundleProblems } from './findBundleProblems';

test("a bundle at the size limit with a library's dev directory has no problems", () => {
  const sourcePaths = ['/index.ts', '/node_modules/library/dev/log.js'];

  expect(findBundleProblems({ sourcePaths, bytecodeBytes: 7_500_000 })).toEqual([]);
});

test('a file from dev/ is reported', () => {
  const sourcePaths = ['/index.ts', '/dev/fakes/createFakePlatform.ts'];

  expect(findBundleProblems({ sourcePaths })).toEqual([expect.stringContaining('/dev/fakes/')]);
});

test('bytecode over 7.5 MB is reported', () => {
  expect(findBundleProblems({ sourcePaths: ['/index.ts'], bytecodeBytes: 7_500_001 })).toEqual([
    expect.stringContaining('bytecodeBytes=7500001'),
  ]);
});

test('absolute source paths are reported', () => {
  expect(findBundleProblems({ sourcePaths: ['/home/user/foldtone/index.ts'] })).toEqual([
    expect.stringContaining('does not list index.ts'),
  ]);
});
