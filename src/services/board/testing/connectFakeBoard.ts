import { FAKE_PAIRED_DEVICES } from '../../../../dev/fakes/createFakeBluetoothSerial';

/** Connects the board of a playback fixture, then forgets the line that is sent on connection. */
export async function connectFakeBoard(fixture) {
  const { bluetoothSerial } = fixture.platform;
  await fixture.board.connectBoard(FAKE_PAIRED_DEVICES.hc05);
  await fixture.settle();
  bluetoothSerial.writtenLines.length = 0;
  return {
    ...fixture,
    bluetoothSerial,
    getBoardState: fixture.board.store.getState,
    getLines: (prefix: 'T:' | 'V:') =>
      bluetoothSerial.writtenLines.filter((line) => line.startsWith(prefix)),
    async receiveText(text: string) {
      bluetoothSerial.emitData(text);
      await fixture.settle();
    },
  };
}
