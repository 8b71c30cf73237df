import { type ReactNode, useState } from 'react';

import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { AccentPicker } from '../components/AccentPicker';
import { AccentSwatches } from '../components/AccentSwatches';

export function AccentScreen(): ReactNode {
  const { settings } = useServices();
  const { translate } = useTranslator();
  // Choosing a swatch remounts the picker, which then starts from that colour.
  const [swatchPressCount, setSwatchPressCount] = useState(0);

  function selectSwatch(accentColor: string | null): void {
    void settings.updateSettings({ accentColor });
    setSwatchPressCount(swatchPressCount + 1);
  }

  return (
    <ScrollScreen title={translate('settings.accent')} hasBackButton>
      <Section title={translate('settings.suggested')}>
        <AccentSwatches onSelect={selectSwatch} />
      </Section>
      <Section title={translate('settings.customAccent')}>
        <AccentPicker key={swatchPressCount} />
      </Section>
    </ScrollScreen>
  );
}
