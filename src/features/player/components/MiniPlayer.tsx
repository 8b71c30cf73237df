import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../components/ServicesContext';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../components/useTranslator';
import type { NowPlaying } from '../../../services/playback/PlaybackService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useOpenPlayer } from '../../navigation/hooks/useOpenPlayer';
import { useNowPlayingText } from '../hooks/useNowPlayingText';
import { useNowPlayingTint } from '../hooks/useNowPlayingTint';
import { MiniPlayerProgress } from './MiniPlayerProgress';
import { NowPlayingArtwork } from './NowPlayingArtwork';
import { PlayPauseButton } from './PlayPauseButton';
import { SwipeToSkip } from './SwipeToSkip';

const ARTWORK_SIZE = 44;

/** With large text it keeps only the title and the play button. */
export function MiniPlayer({ nowPlaying }: { nowPlaying: NowPlaying }): ReactNode {
  const styles = useStyles();
  const { iconSize, isHighContrast, isLargeText, radius } = useTheme();
  const { playback } = useServices();
  const { translate } = useTranslator();
  const { title, shortSubtitle } = useNowPlayingText(nowPlaying);
  const openPlayer = useOpenPlayer();
  const tint = useNowPlayingTint(nowPlaying);
  return (
    <View style={[styles.bar, { backgroundColor: tint.surface }]}>
      <View style={styles.swipeArea}>
        <SwipeToSkip>
          <Touchable
            label={translate('player.miniPlayerLabel', { title, subtitle: shortSubtitle })}
            hasInsetRing
            style={styles.summary}
            onPress={openPlayer}
          >
            {!isLargeText && (
              <NowPlayingArtwork
                nowPlaying={nowPlaying}
                size={ARTWORK_SIZE}
                borderRadius={radius.thumbnail}
              />
            )}
            <View style={styles.texts}>
              <AppText variant="button" numberOfLines={1}>
                {title}
              </AppText>
              {!isLargeText && (
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                  {shortSubtitle}
                </AppText>
              )}
            </View>
          </Touchable>
        </SwipeToSkip>
      </View>
      <PlayPauseButton variant={isHighContrast ? 'primary' : 'plain'} />
      {!isLargeText && (
        <IconButton
          icon="skip-next"
          size={iconSize.leading + 6}
          label={translate('common.next')}
          onPress={playback.skipToNext}
        />
      )}
      {nowPlaying.kind === 'track' && <MiniPlayerProgress />}
    </View>
  );
}

const useStyles = createStyles(({ contrastBorder, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginVertical: 2,
    paddingRight: spacing.xs,
    borderRadius: radius.input,
    overflow: 'hidden',
    ...contrastBorder,
  },
  swipeArea: { flex: 1, overflow: 'hidden' },
  summary: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  texts: { flex: 1, gap: 1 },
}));
