import { createAndroidSystemVolume } from './createAndroidSystemVolume';
import { createFakeNativeSystemControls } from './testing/createFakeNativeSystemControls';

const { SystemVolume } = createFakeNativeSystemControls();
globalThis.expo.modules.SystemVolume = SystemVolume;

const systemVolume = createAndroidSystemVolume();

test('getLevel returns the step and the maximum of the music stream', () => {
  expect(systemVolume.getLevel()).toEqual({ step: 7, maxStep: 15 });
});

test('setStep passes the step to the module', () => {
  systemVolume.setStep(3);

  expect(SystemVolume.setStep).toHaveBeenCalledWith(3);
});

test('a level listener receives onLevelChange events until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = systemVolume.addLevelListener(listener);
  // jest-expo copies the fake into an event emitter, which is the receiver of each call.
  systemVolume.getLevel();
  const nativeModule = SystemVolume.getLevel.mock.contexts.at(-1);

  nativeModule.emit('onLevelChange', { step: 8, maxStep: 15 });
  unsubscribe();
  nativeModule.emit('onLevelChange', { step: 9, maxStep: 15 });

  expect(listener.mock.calls).toEqual([[{ step: 8, maxStep: 15 }]]);
});
