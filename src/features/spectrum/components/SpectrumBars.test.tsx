import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { ServicesContext } from '../../../components/ServicesContext';
import { startPlaying } from '../../../services/playback/testing/startPlayback';
import { SpectrumBars } from './SpectrumBars';

async function renderBars() {
  const app = await startPlaying();
  const onRender = jest.fn();
  const createElement = (isVisible: boolean) => (
    <ServicesContext value={app}>
      <Profiler id="bars" onRender={onRender}>
        <SpectrumBars color="white" isVisible={isVisible} />
      </Profiler>
    </ServicesContext>
  );
  const { rerender } = render(createElement(true));
  await act(app.settle);
  return { ...app, onRender, hideBars: () => rerender(createElement(false)) };
}

describe('SpectrumBars', () => {
  it('receives 20 frames a second without a React render', async () => {
    const { advanceTime, onRender, platform } = await renderBars();
    onRender.mockClear();
    await act(() => advanceTime(999));
    expect(platform.spectrumAnalyzer.getReadCount()).toBe(20);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('closes the analyzer session when isVisible becomes false', async () => {
    const { hideBars, platform, settle } = await renderBars();
    expect(platform.spectrumAnalyzer.getOpenSessionCount()).toBe(1);
    hideBars();
    await act(settle);
    expect(platform.spectrumAnalyzer.getOpenSessionCount()).toBe(0);
  });
});
