import { NativeModules } from 'react-native';

import { createFakeNativeTimePickers } from './testing/createFakeNativeTimePickers';

const nativePickers = createFakeNativeTimePickers();
const openDialog = nativePickers.RNCTimePicker.open;
Object.assign(NativeModules, nativePickers);

// The library requires its native modules on import, so the import follows the registration.
const { createAndroidTimePicker } = jest.requireActual<typeof import('./createAndroidTimePicker')>(
  './createAndroidTimePicker',
);

const initialTimeMs = new Date(2027, 0, 10, 22, 30).getTime();

function pickTime() {
  return createAndroidTimePicker().pickTime({
    initialTimeMs,
    is24Hour: true,
    confirmLabel: 'Start',
    cancelLabel: 'Cancel',
  });
}

describe('createAndroidTimePicker', () => {
  it('opens the time dialog with the initial time, the clock format and the labels', async () => {
    await pickTime();
    expect(openDialog.mock.lastCall[0]).toMatchObject({
      value: initialTimeMs,
      is24Hour: true,
      dialogButtons: { positive: { label: 'Start' }, negative: { label: 'Cancel' } },
    });
  });

  it('resolves to the local hour and minute of a confirmed time', async () => {
    const timestamp = new Date(2027, 0, 10, 23, 15).getTime();
    openDialog.mockResolvedValueOnce({ action: 'timeSetAction', timestamp, utcOffset: 0 });
    expect(await pickTime()).toEqual({ hour: 23, minute: 15 });
  });

  it('resolves to null when the dialog is dismissed', async () => {
    openDialog.mockResolvedValueOnce({ action: 'dismissedAction' });
    expect(await pickTime()).toBeNull();
  });

  it('rejects when the dialog cannot open', async () => {
    openDialog.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));
    await expect(pickTime()).rejects.toThrow('E_NO_ACTIVITY');
  });
});
