import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { formatClockDuration } from '../../../lib/formatClockDuration';
import { useOpenPlayerDialog } from '../../player/hooks/useOpenPlayerDialog';
import { formatSpokenCountdown } from '../formatSpokenCountdown';

export function SleepTimerChip(): ReactNode {
  const openDialog = useOpenPlayerDialog();
  const { phase, remainingMs } = useStore(useServices().sleepTimer.store);
  const translator = useTranslator();
  const { translate } = translator;
  const title = translate('sleepTimer.title');

  function getTexts(): { text: string; label: string } {
    switch (phase) {
      case 'inactive':
        return { text: translate('sleepTimer.chip'), label: title };
      case 'awaitingTrackEnd':
        return {
          text: translate('sleepTimer.lastTrack'),
          label: `${title}, ${translate('sleepTimer.stopsAfterThisTrack')}`,
        };
      case 'countingDown':
      case 'fadingOut':
        return {
          text: formatClockDuration(remainingMs),
          label: `${title}, ${formatSpokenCountdown(remainingMs, translator)}`,
        };
    }
  }

  return (
    <Button
      isCompact
      icon={phase === 'inactive' ? 'moon-outline' : 'moon'}
      variant={phase === 'inactive' ? 'tonal' : 'accent'}
      {...getTexts()}
      onPress={() => openDialog('sleepTimer')}
    />
  );
}
