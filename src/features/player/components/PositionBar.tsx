import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { useServices } from '../../../components/ServicesContext';
import { Slider } from '../../../components/Slider';
import { useTranslator } from '../../../components/useTranslator';
import { formatClockDuration } from '../../../lib/formatClockDuration';
import { createStyles } from '../../../theme/createStyles';
import { usePlayback } from '../hooks/usePlayback';

const MINUTE_MS = 60_000;
const DRAG_STEP_MS = 1000;
const KEY_INCREMENT_MS = 5000;

export function PositionBar({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const { translate, formatSpokenDuration } = useTranslator();
  const { positionMs, durationMs } = useStore(playback.progressStore);
  const [dragPositionMs, setDragPositionMs] = useState<number>();

  // While playing, the spoken position changes once a minute or on a seek, so that it stays quiet.
  const [seekTargetMs, setSeekTargetMs] = useState(0);
  const minuteStartMs = positionMs - (positionMs % MINUTE_MS);
  const isSeekInMinute = seekTargetMs >= minuteStartMs && seekTargetMs < minuteStartMs + MINUTE_MS;
  const quietPositionMs = isSeekInMinute ? seekTargetMs : minuteStartMs;
  const spokenPositionMs = usePlayback('isPlayIntended') ? quietPositionMs : positionMs;

  function seekTo(targetMs: number): void {
    setSeekTargetMs(targetMs);
    playback.seekTo(targetMs);
    setDragPositionMs(undefined);
  }

  return (
    <View>
      <Slider
        label={translate('player.position')}
        color="text"
        value={positionMs}
        minimum={0}
        maximum={durationMs}
        step={DRAG_STEP_MS}
        increment={KEY_INCREMENT_MS}
        valueText={translate('player.positionValue', {
          position: formatSpokenDuration(spokenPositionMs),
          duration: formatSpokenDuration(durationMs),
        })}
        isDisabled={isDisabled || durationMs === 0}
        onChange={setDragPositionMs}
        onCommit={seekTo}
      />
      <View aria-hidden style={styles.times}>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {formatClockDuration(dragPositionMs ?? positionMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.time}>
          {formatClockDuration(durationMs)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
}));
