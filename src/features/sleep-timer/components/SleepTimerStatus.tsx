import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Translator } from '../../../i18n/Translator';
import { formatClockDuration } from '../../../lib/formatClockDuration';
import type { SleepTimerState } from '../../../services/sleep-timer/SleepTimerService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { formatSpokenCountdown } from '../formatSpokenCountdown';
import { ProgressRing } from './ProgressRing';

const ICON_SIZE = 36;
const MIN_WINDOW_HEIGHT_FOR_RING = 600;
const HOUR_MS = 3_600_000;

function getCaption({ timer, mode, phase }: SleepTimerState, translator: Translator): string {
  const { translate, formatTimeOfDay } = translator;
  if (!timer) return translate('sleepTimer.off');
  if (phase === 'fadingOut') return translate('sleepTimer.fadingOut');
  if (phase === 'awaitingTrackEnd') return translate('sleepTimer.stopsAfterThisTrack');
  const time = formatTimeOfDay(timer.endsAtMs);
  return translate(mode === 'stopNow' ? 'sleepTimer.stopsAt' : 'sleepTimer.lastTrackAt', { time });
}

function getRemainingFraction({ timer, phase, remainingMs }: SleepTimerState): number {
  if (!timer || phase !== 'countingDown') return 0;
  return Math.min(1, remainingMs / (timer.endsAtMs - timer.startedAtMs));
}

/** The countdown and its caption, inside a ring unless text is large or the window short. */
export function SleepTimerStatus(): ReactNode {
  const state = useStore(useServices().sleepTimer.store);
  const translator = useTranslator();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isShortWindow = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_RING;
  const isCountingDown = state.phase === 'countingDown';
  const isInactive = state.phase === 'inactive';
  const caption = getCaption(state, translator);
  const spokenLabel = isCountingDown
    ? `${formatSpokenCountdown(state.remainingMs, translator)}, ${caption}`
    : caption;

  const content = (
    <View aria-hidden style={styles.content}>
      {isCountingDown ? (
        <AppText
          variant={state.remainingMs < HOUR_MS ? 'display' : 'headline'}
          style={styles.countdown}
        >
          {formatClockDuration(state.remainingMs)}
        </AppText>
      ) : (
        <Icon
          name={isInactive ? 'moon-outline' : 'moon'}
          size={ICON_SIZE}
          color={isInactive ? 'textSecondary' : 'accent'}
        />
      )}
      <AppText variant="subtitle" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );

  return (
    <AccessibleGroup role="timer" aria-label={spokenLabel} style={styles.status}>
      {isLargeText || isShortWindow ? (
        content
      ) : (
        <ProgressRing fraction={getRemainingFraction(state)}>{content}</ProgressRing>
      )}
    </AccessibleGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { alignItems: 'center', paddingBottom: spacing.sm },
  content: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  countdown: { fontVariant: ['tabular-nums'] },
}));
