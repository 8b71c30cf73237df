import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useServices } from '../../../components/ServicesContext';
import { Sheet } from '../../../components/Sheet';
import { useTranslator } from '../../../components/useTranslator';
import { DurationChips } from './DurationChips';
import { MinutesDialog } from './MinutesDialog';
import { SleepTimerStatus } from './SleepTimerStatus';

type InputKind = 'minutes' | 'clockTime';

export function SleepTimerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { sleepTimer } = useServices();
  const { translate } = useTranslator();
  const timerKind = useStore(sleepTimer.store, (state) => state.timer?.kind);
  const hasClockTime = timerKind === 'clockTime';
  const [inputKind, setInputKind] = useState<InputKind>(hasClockTime ? 'clockTime' : 'minutes');
  const [isDialogOpen, setDialogOpen] = useState(false);

  return (
    <>
      <Sheet isPadded title={translate('sleepTimer.title')} onClose={onClose}>
        <SleepTimerStatus />
        <SegmentedControl<InputKind>
          label={translate('sleepTimer.title')}
          segments={[
            { value: 'minutes', label: translate('sleepTimer.minutes') },
            { value: 'clockTime', label: translate('sleepTimer.clockTime') },
          ]}
          value={inputKind}
          onChange={setInputKind}
        />
        {inputKind === 'minutes' ? (
          <DurationChips onCustomPress={() => setDialogOpen(true)} />
        ) : (
          <Button
            icon="time-outline"
            variant="accent"
            label={translate(hasClockTime ? 'sleepTimer.changeTime' : 'sleepTimer.chooseTime')}
            onPress={() => sleepTimer.startForPickedTime()}
          />
        )}
        <FinishTrackSwitch />
        {/* One button in both states keeps the sheet's height and the keyboard focus. */}
        <Button
          label={translate(timerKind ? 'sleepTimer.cancel' : 'common.done')}
          onPress={timerKind ? () => sleepTimer.cancelTimer() : onClose}
        />
      </Sheet>
      {isDialogOpen && <MinutesDialog onClose={() => setDialogOpen(false)} />}
    </>
  );
}

function FinishTrackSwitch(): ReactNode {
  const { playback, sleepTimer } = useServices();
  const { translate } = useTranslator();
  const mode = useStore(sleepTimer.store, (state) => state.mode);
  const isFinishing = useStore(sleepTimer.store, (state) => state.phase === 'awaitingTrackEnd');
  const isStation = useStore(playback.store, (state) => state.nowPlaying?.kind === 'station');

  return (
    <Card>
      <MenuRow
        icon="musical-note-outline"
        label={translate('sleepTimer.finishTrack')}
        description={isStation ? translate('sleepTimer.stationHint') : undefined}
        isOn={isFinishing || mode === 'afterTrack'}
        isDisabled={isFinishing}
        onPress={() => sleepTimer.setMode(mode === 'afterTrack' ? 'stopNow' : 'afterTrack')}
      />
    </Card>
  );
}
