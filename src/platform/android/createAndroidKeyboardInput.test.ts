import { readFileSync } from 'node:fs';

import { KEY_NAMES } from '../KeyboardInput';
import { createFakeNativeKeyboardInput } from './testing/createFakeNativeKeyboardInput';

globalThis.expo.modules.KeyboardInput = createFakeNativeKeyboardInput();
// jest-expo copies the fake into a new event emitter, so the test takes the one that the app holds.
const { KeyboardInputModule: nativeModule } = jest.requireActual(
  '../../../modules/system-controls/KeyboardInputModule',
);
const { createAndroidKeyboardInput } = jest.requireActual('./createAndroidKeyboardInput');

const VIEW_TAG = 42;
/** findNodeHandle reads `__nativeTag` from a Fabric host instance. */
const view = { __nativeTag: VIEW_TAG };

beforeEach(() => jest.clearAllMocks());

test('setConsumedKeys passes the key combinations to the module', () => {
  createAndroidKeyboardInput().setConsumedKeys(['Space', 'Ctrl+F']);

  expect(nativeModule.setConsumedKeys).toHaveBeenCalledWith(['Space', 'Ctrl+F']);
});

test('a key listener receives onKeyPress events until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createAndroidKeyboardInput().addKeyListener(listener);

  nativeModule.emit('onKeyPress', { key: 'ArrowLeft', isRepeat: true });
  unsubscribe();
  nativeModule.emit('onKeyPress', { key: 'Space', isRepeat: false });

  expect(listener.mock.calls).toEqual([[{ key: 'ArrowLeft', isRepeat: true }]]);
});

test.each(['focusView', 'focusViewAfter'])('%s passes the view tag to the module', (method) => {
  createAndroidKeyboardInput()[method](view);

  expect(nativeModule[method]).toHaveBeenCalledWith(VIEW_TAG);
});

test('trapFocus adds a trap, and its result removes the trap with the same view tag', () => {
  const removeTrap = createAndroidKeyboardInput().trapFocus(view);
  expect(nativeModule.addFocusTrap).toHaveBeenCalledWith(VIEW_TAG);
  expect(nativeModule.removeFocusTrap).not.toHaveBeenCalled();

  removeTrap();

  expect(nativeModule.removeFocusTrap).toHaveBeenCalledWith(VIEW_TAG);
});

test('KeyInterceptor.kt maps a key code to every member of KEY_NAMES', () => {
  const source = readFileSync(
    'modules/system-controls/android/src/main/java/app/foldtone/systemcontrols/KeyInterceptor.kt',
    'utf8',
  );

  const kotlinKeyNames = [...source.matchAll(/KEYCODE_\w+ to "(\w+)"/g)].map((match) => match[1]);

  expect(kotlinKeyNames).toEqual(KEY_NAMES);
});
