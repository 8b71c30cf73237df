import { isLikelySerialDevice } from './isLikelySerialDevice';

test.each([
  ['an uncategorized device', { majorClass: 0x1f00, isLowEnergyOnly: false }, true],
  ['a computer', { majorClass: 0x0100, isLowEnergyOnly: false }, true],
  ['a device without a class', { isLowEnergyOnly: false }, true],
  ['an audio device', { majorClass: 0x0400, isLowEnergyOnly: false }, false],
  ['an uncategorized LE-only device', { majorClass: 0x1f00, isLowEnergyOnly: true }, false],
])('isLikelySerialDevice classifies %s', (_name, fields, expected) => {
  expect(isLikelySerialDevice({ address: '00:11:22:33:44:55', name: 'X', ...fields })).toBe(
    expected,
  );
});
