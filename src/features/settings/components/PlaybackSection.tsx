import { type ReactNode, useState } from 'react';

import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { SliderRow } from '../../../components/SliderRow';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import { FADE_IN_RANGE_MS } from '../../../services/settings/Settings';
import { SettingSwitchRow } from './SettingSwitchRow';

const FADE_IN_STEP_MS = 500;

export function PlaybackSection(): ReactNode {
  const { settings } = useServices();
  const { translate, formatNumber } = useTranslator();
  const fadeInMs = useSetting('fadeInMs');
  const [dragValueMs, setDragValueMs] = useState<number>();
  const seconds = formatNumber((dragValueMs ?? fadeInMs) / 1000, { minimumFractionDigits: 1 });

  function saveFadeIn(valueMs: number): void {
    void settings.updateSettings({ fadeInMs: valueMs });
    setDragValueMs(undefined);
  }

  return (
    <Section title={translate('settings.playback')}>
      <SettingSwitchRow
        name="controlsBottom"
        label={translate('settings.controlsBottom')}
        icon="arrow-down-outline"
      />
      <SettingSwitchRow
        name="fadeInEnabled"
        label={translate('settings.fadeIn')}
        description={translate('settings.fadeInDescription')}
        icon="trending-up-outline"
      />
      {useSetting('fadeInEnabled') && (
        <SliderRow
          {...FADE_IN_RANGE_MS}
          label={translate('settings.fadeInDuration')}
          value={fadeInMs}
          step={FADE_IN_STEP_MS}
          valueText={translate('time.secondsShort', { seconds })}
          onChange={setDragValueMs}
          onCommit={saveFadeIn}
        />
      )}
    </Section>
  );
}
