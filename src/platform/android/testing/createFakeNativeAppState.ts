/** Install it as `NativeModules.AppState`. It starts as a process without an activity does. */
export function createFakeNativeAppState() {
  return {
    getConstants: () => ({ initialAppState: 'background' }),
    getCurrentAppState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}
