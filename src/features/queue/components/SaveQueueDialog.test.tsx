import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform } from '../../../../tests/support/startServices';

const FILE_URI = 'content://files.example.test/memo.mp3';

test('saving a queue that holds an opened file says that it is left out', async () => {
  const platform = createDemoPlatform();
  platform.mediaLibrary.addExternalFile(FILE_URI, { fileName: 'memo.mp3', durationMs: 9000 });
  const app = await renderApp({ path: '/queue', platform });
  await app.runAction(() => app.services.playback.playExternalFile(FILE_URI));
  await app.pressControl('Save as list');
  expect(screen.getByText(/opened files are left out/)).toBeOnTheScreen();
});
