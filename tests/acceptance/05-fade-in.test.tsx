import { renderApp } from '../support/renderApp';

test('a resume after a 5 s pause with a 2 s fade raises the gain linearly over 2 s', async () => {
  const app = await renderApp({
    prepareServices: ({ settings }) => settings.updateSettings({ fadeInMs: 2000 }),
  });
  await app.pressControl('Shuffle all');
  await app.advanceTime(1000);

  await app.pressControl('Pause');
  await app.advanceTime(5000);
  await app.pressControl('Play');
  const outputs = [];
  for (let step = 0; step <= 4; step += 1) {
    outputs.push(app.platform.audioPlayer.getOutput());
    await app.advanceTime(500);
  }

  expect(outputs).toMatchObject([0, 0.25, 0.5, 0.75, 1].map((gain) => ({ gain, isPlaying: true })));
});
