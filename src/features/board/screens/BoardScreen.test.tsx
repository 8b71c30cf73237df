import { screen } from '@testing-library/react-native';

import { FAKE_PAIRED_DEVICES } from '../../../../dev/fakes/createFakeBluetoothSerial';
import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform } from '../../../../tests/support/startServices';

async function renderBoardScreen(bluetoothState = {}) {
  const platform = createDemoPlatform();
  Object.assign(platform.bluetoothSerial.state, bluetoothState);
  const app = await renderApp({ path: '/settings/board', platform });
  return { ...app, bluetoothSerial: platform.bluetoothSerial };
}

async function renderAndConnect(bluetoothState = {}) {
  const app = await renderBoardScreen(bluetoothState);
  await app.pressControl('Connect to HC-05');
  return app;
}

describe('before a device can be chosen', () => {
  test.each([
    ['No Bluetooth on this device', { hasAdapter: false }],
    ['Allow access to nearby devices', { hasPermission: false }],
    ['Bluetooth is off', { isEnabled: false }],
    ['No paired devices', { pairedDevices: [] }],
  ])('"%s" shows for %j', async (title, bluetoothState) => {
    await renderBoardScreen(bluetoothState);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each([
    ['Grant access', { hasPermission: false }],
    ['Turn on Bluetooth', { isEnabled: false }],
  ])('"%s" leads to the paired devices', async (label, bluetoothState) => {
    const { pressControl } = await renderBoardScreen(bluetoothState);

    await pressControl(label);

    expect(screen.getByText('HC-05')).toBeOnTheScreen();
  });

  test('a blocked permission offers the app settings', async () => {
    const { pressControl, bluetoothSerial } = await renderBoardScreen({
      hasPermission: false,
      permissionResult: 'blocked',
    });

    await pressControl('Grant access');
    await pressControl('Open app settings');

    expect(bluetoothSerial.openedDialogs).toEqual(['permission', 'appSettings']);
  });

  test('a board paired in the system settings shows on return to the app', async () => {
    const { runAction, platform, bluetoothSerial } = await renderBoardScreen({ pairedDevices: [] });
    bluetoothSerial.state.pairedDevices = [FAKE_PAIRED_DEVICES.hc05];

    await runAction(() => platform.appLifecycle.setForeground(true));

    expect(screen.getByText('HC-05')).toBeOnTheScreen();
  });
});

test('headphones are listed only after "Show all"', async () => {
  const { pressControl } = await renderBoardScreen();
  expect(screen.queryByText('Studio headphones')).toBeNull();

  await pressControl(/^Show all/);

  expect(screen.getByText('Studio headphones')).toBeOnTheScreen();
});

test('an LE-only device is listed without a Connect button', async () => {
  const { pressControl } = await renderBoardScreen();

  await pressControl(/^Show all/);

  expect(screen.getByText('Running watch')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Connect to Running watch')).toBeNull();
});

test.each([
  ['Connected', {}],
  ['Connecting…', { connectDelayMs: 5000 }],
  [/^The board didn’t answer/, { isBoardReachable: false }],
])('Connect shows %s for %j', async (expectedText, bluetoothState) => {
  await renderAndConnect(bluetoothState);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a dropped connection shows its cause and the retry number', async () => {
  const { runAction, bluetoothSerial } = await renderAndConnect();

  await runAction(() => bluetoothSerial.dropConnection());

  expect(screen.getByText('The connection to the board was lost.')).toBeOnTheScreen();
  expect(screen.getByText('Trying again: attempt 1 of 3')).toBeOnTheScreen();
});

test('Retry connects a board that has become reachable', async () => {
  const { pressControl, bluetoothSerial } = await renderAndConnect({ isBoardReachable: false });
  bluetoothSerial.state.isBoardReachable = true;

  await pressControl('Retry');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('Disconnect closes the connection', async () => {
  const { pressControl, bluetoothSerial } = await renderAndConnect();

  await pressControl('Disconnect');

  expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  expect(bluetoothSerial.getConnectedAddress()).toBeNull();
});

test('the last line of each direction is shown', async () => {
  const { runAction, bluetoothSerial } = await renderAndConnect();

  await runAction(() => bluetoothSerial.emitData('CMD:VOL+\r\n'));

  expect(screen.getByText('T:|A:|S:paused|P:0/0')).toBeOnTheScreen();
  expect(screen.getByText('CMD:VOL+')).toBeOnTheScreen();
});

test('pressing "Send spectrum" checks its switch', async () => {
  const { pressControl } = await renderAndConnect();

  await pressControl('Send spectrum');

  expect(screen.getByRole('switch', { name: 'Send spectrum' })).toBeChecked();
});
