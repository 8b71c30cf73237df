import { createFakeKeyboardInput } from '../../../dev/fakes/createFakeKeyboardInput';
import { createKeyboardService } from './createKeyboardService';

function createFixture() {
  const keyboardInput = createFakeKeyboardInput();
  return { keyboardInput, keyboard: createKeyboardService({ keyboardInput }) };
}

test('a key without a binding is not consumed', () => {
  const { keyboardInput, keyboard } = createFixture();
  keyboard.addBindings({ S: jest.fn() });

  expect(keyboardInput.pressKey('Ctrl+S')).toBe(false);
});

test('of two bindings of one key, only the later runs', () => {
  const { keyboardInput, keyboard } = createFixture();
  const [earlier, later] = [jest.fn(), jest.fn()];
  keyboard.addBindings({ ArrowLeft: earlier });
  keyboard.addBindings({ ArrowLeft: later });

  keyboardInput.pressKey('ArrowLeft');

  expect(later).toHaveBeenCalledTimes(1);
  expect(earlier).not.toHaveBeenCalled();
});

test('removing the later binding reactivates the earlier one', () => {
  const { keyboardInput, keyboard } = createFixture();
  const earlier = jest.fn();
  keyboard.addBindings({ ArrowLeft: earlier });
  const removeLater = keyboard.addBindings({ ArrowLeft: jest.fn() });

  removeLater();
  keyboardInput.pressKey('ArrowLeft');

  expect(earlier).toHaveBeenCalledTimes(1);
});

test('a null handler releases a key that an earlier binding consumes', () => {
  const { keyboardInput, keyboard } = createFixture();
  keyboard.addBindings({ ArrowUp: jest.fn() });
  keyboard.addBindings({ ArrowUp: null });

  expect(keyboardInput.pressKey('ArrowUp')).toBe(false);
});

test.each([
  ['Space', 1],
  ['Delete', 1],
  ['Escape', 1],
  ['ArrowRight', 2],
  ['Alt+ArrowDown', 2],
])('a press and a repeat of %s give a handler call count of %i', (key, expectedCallCount) => {
  const { keyboardInput, keyboard } = createFixture();
  const handler = jest.fn();
  keyboard.addBindings({ [key]: handler });

  keyboardInput.pressKey(key);
  keyboardInput.pressKey(key, { isRepeat: true });

  expect(handler).toHaveBeenCalledTimes(expectedCallCount);
});
