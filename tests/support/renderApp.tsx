import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { AppRoot } from '../../src/AppRoot';
import type { KeyCombination } from '../../src/platform/KeyboardInput';
import type { Services } from '../../src/services/createServices';
import { createDemoPlatform, startServices } from './startServices';

interface RenderAppOptions {
  path?: string;
  platform?: FakePlatform;
  /** Runs after the restore and before the first render. */
  prepareServices?: (services: Services) => unknown;
}

/** Renders the real routes over the real services and a fake device. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { path = '/', platform = createDemoPlatform(), prepareServices } = options;
  const services = await startServices(platform);
  await prepareServices?.(services);

  const advanceTime = (durationMs = 0) => act(() => platform.scheduler.advanceTime(durationMs));

  /** Runs `action`, then lets the services and the screens react. */
  async function runAction(action: () => unknown) {
    await act(async () => void action());
    await advanceTime();
  }

  render(<AppRoot services={services} initialPath={path} />);
  await advanceTime();

  const getControl = (label: string | RegExp) => screen.getAllByLabelText(label).at(-1)!;
  return {
    services,
    platform,
    advanceTime,
    runAction,
    /** Presses the last control with `label`, which is the one in an open sheet or dialog. */
    pressControl: (label: string | RegExp) => runAction(() => fireEvent.press(getControl(label))),
    longPressControl: (label: string | RegExp) =>
      runAction(() => fireEvent(getControl(label), 'longPress')),
    typeText: (label: string | RegExp, text: string) =>
      runAction(() => fireEvent.changeText(getControl(label), text)),
    pressKey: (key: KeyCombination) => runAction(() => platform.keyboardInput.pressKey(key)),
  };
}
