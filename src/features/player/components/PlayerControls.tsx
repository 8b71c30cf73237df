import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useTranslator } from '../../../components/useTranslator';
import type { NowPlaying } from '../../../services/playback/PlaybackService';
import { createStyles } from '../../../theme/createStyles';
import { useIsWideWindow } from '../../navigation/hooks/useIsWideWindow';
import { useOpenPlayer } from '../../navigation/hooks/useOpenPlayer';
import { openEffects, openQueue } from '../../navigation/routes';
import { SleepTimerChip } from '../../sleep-timer/components/SleepTimerChip';
import { useNowPlayingText } from '../hooks/useNowPlayingText';
import { PositionBar } from './PositionBar';
import { StreamStatusBar } from './StreamStatusBar';
import { TransportControls } from './TransportControls';
import { VolumeSlider } from './VolumeSlider';

export function PlayerControls({ nowPlaying }: { nowPlaying: NowPlaying }): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const { title, subtitle } = useNowPlayingText(nowPlaying);
  const isWide = useIsWideWindow();
  const openPlayer = useOpenPlayer();
  const station = nowPlaying.kind === 'station' ? nowPlaying.station : undefined;
  return (
    <View style={styles.controls}>
      <View accessible style={styles.texts}>
        <AppText variant="headline" align="center" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="rowTitle" color="textSecondary" align="center" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {station ? <StreamStatusBar /> : <PositionBar isDisabled={nowPlaying.isMissing} />}
      <TransportControls station={station} />
      <VolumeSlider />
      <View style={styles.shortcuts}>
        <ButtonRow justify="center">
          <Button
            isCompact
            icon="list"
            label={translate('player.queue')}
            onPress={isWide ? openPlayer : openQueue}
          />
          <Button
            isCompact
            icon="options-outline"
            label={translate('effects.title')}
            onPress={openEffects}
          />
          <SleepTimerChip />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: spacing.playerGutter,
    paddingVertical: spacing.sm,
  },
  texts: { gap: 2 },
  shortcuts: { marginHorizontal: -spacing.md },
}));
