export function createFakeNativeKeyboardInput() {
  return {
    setConsumedKeys: jest.fn(),
    focusView: jest.fn(),
    focusViewAfter: jest.fn(),
    addFocusTrap: jest.fn(),
    removeFocusTrap: jest.fn(),
  };
}
