import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useTranslator } from '../../../components/useTranslator';
import type { NowPlaying } from '../../../services/playback/PlaybackService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { openEffects } from '../../navigation/routes';
import { SleepTimerChip } from '../../sleep-timer/components/SleepTimerChip';
import { useNowPlayingText } from '../hooks/useNowPlayingText';
import { PositionBar } from './PositionBar';
import { QueueButton } from './QueueButton';
import { StreamStatusBar } from './StreamStatusBar';
import { TransportControls } from './TransportControls';
import { VolumeSlider } from './VolumeSlider';

export function PlayerControls({ nowPlaying }: { nowPlaying: NowPlaying }): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const { title, subtitle } = useNowPlayingText(nowPlaying);
  const { isLargeText } = useTheme();
  // With large text the Player scrolls, so it can show the whole title.
  const maxLineCount = isLargeText ? undefined : 2;
  const station = nowPlaying.kind === 'station' ? nowPlaying.station : undefined;
  return (
    <View style={styles.controls}>
      <AccessibleGroup style={styles.texts}>
        <AppText
          variant={isLargeText ? 'title' : 'headline'}
          role="heading"
          align="center"
          numberOfLines={maxLineCount}
        >
          {title}
        </AppText>
        <AppText
          variant="rowTitle"
          color="textSecondary"
          align="center"
          numberOfLines={maxLineCount}
        >
          {subtitle}
        </AppText>
      </AccessibleGroup>
      {station ? <StreamStatusBar /> : <PositionBar isDisabled={nowPlaying.isMissing} />}
      <TransportControls station={station} />
      <VolumeSlider />
      <View style={styles.shortcuts}>
        <ButtonRow justify="center">
          <QueueButton />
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
  },
  texts: { gap: 2 },
  shortcuts: { marginHorizontal: -spacing.md },
}));
