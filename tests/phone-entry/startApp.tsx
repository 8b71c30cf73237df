import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';

const SETTLE_DURATION_MS = 1000;

const getControl = (label: string | RegExp) => screen.getAllByLabelText(label).at(-1)!;

/** Runs `action`, then lets the services and the screens react. Requires Jest's fake timers. */
export async function runAction(action: () => unknown) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Presses one control for each label, in order. Of equal labels it takes the last one. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await runAction(() => fireEvent.press(getControl(label)));
}

export function typeText(label: string, text: string) {
  return runAction(() => fireEvent.changeText(getControl(label), text));
}

/** Evaluates index.ts and renders the component that it registers, as the launcher does. */
export async function startApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  const RootComponent = getRootComponent();

  DeviceEventEmitter.emit('appStateDidChange', { app_state: 'active' });
  render(<RootComponent />);
  await runAction(() => undefined);
}
