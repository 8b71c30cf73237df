import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ButtonRow } from '../../../components/ButtonRow';
import { Chip } from '../../../components/Chip';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { MINUTE_MS } from '../../../services/sleep-timer/SleepTimer';

const QUICK_MINUTES = [15, 30, 45, 60];

/** Pressing a chip starts the timer at once. */
export function DurationChips({ onCustomPress }: { onCustomPress: () => void }): ReactNode {
  const { playback, sleepTimer } = useServices();
  const { translate, formatNumber } = useTranslator();
  const timer = useStore(sleepTimer.store, (state) => state.timer);
  const hasTrack = useStore(playback.store, (state) => state.nowPlaying?.kind === 'track');
  const selectedMinutes =
    timer?.kind === 'minutes' ? (timer.endsAtMs - timer.startedAtMs) / MINUTE_MS : undefined;
  const isCustom = selectedMinutes !== undefined && !QUICK_MINUTES.includes(selectedMinutes);

  return (
    <ButtonRow role="radiogroup" aria-label={translate('sleepTimer.stopAfter')}>
      {QUICK_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          text={formatNumber(minutes)}
          label={translate('time.minutes', { count: minutes })}
          isSelected={minutes === selectedMinutes}
          style={styles.quickChip}
          onPress={() => sleepTimer.startForMinutes(minutes)}
        />
      ))}
      <Chip
        icon="create-outline"
        text={translate('sleepTimer.customMinutes')}
        label={translate('sleepTimer.customMinutesLabel')}
        isSelected={isCustom}
        style={styles.chip}
        onPress={onCustomPress}
      />
      {hasTrack && (
        <Chip
          icon="play-skip-forward-outline"
          label={translate('sleepTimer.endOfTrack')}
          isSelected={timer?.kind === 'trackEnd'}
          style={styles.chip}
          onPress={() => sleepTimer.startForTrackEnd()}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // The four quick chips fill a line, so that a check mark does not change where the row wraps.
  quickChip: { flexGrow: 1, minWidth: '21%' },
  chip: { flexGrow: 1 },
});
