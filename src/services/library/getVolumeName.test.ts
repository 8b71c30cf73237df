import { getVolumeName } from './getVolumeName';

const volumes = [
  { id: 'SD-1', kind: 'sd', label: 'Samsung SD card' },
  { id: 'USB-1', kind: 'usb', label: 'CAR' },
  { id: 'USB-2', kind: 'usb', label: '' },
];

test.each([
  ['the only volume of its kind', 'library.sdCard', 'SD-1'],
  ['one of two USB volumes', 'CAR', 'USB-1'],
  ['one of two USB volumes without a label', 'library.usbDrive', 'USB-2'],
  ['an unknown volume', 'library.otherStorage', 'USB-3'],
])('%s is named %s', (_, expectedName, volumeId) => {
  expect(getVolumeName(volumeId, volumes, (key) => key)).toBe(expectedName);
});
