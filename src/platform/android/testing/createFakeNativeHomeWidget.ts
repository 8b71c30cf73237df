export function createFakeNativeHomeWidget() {
  return { writeSnapshot: jest.fn(async () => undefined) };
}
