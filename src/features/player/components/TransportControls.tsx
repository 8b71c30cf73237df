import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Station } from '../../../services/radio/Station';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { FavouriteButton } from '../../radio/components/FavouriteButton';
import { RepeatButton, ReturnToMusicButton, ShuffleButton } from './ModeButtons';
import { PlayPauseButton } from './PlayPauseButton';

const MIN_HEIGHT_WITH_LARGE_BUTTON = 700;

export function TransportControls({ station }: { station?: Station }): ReactNode {
  const styles = useStyles();
  const { iconSize } = useTheme();
  const { playback } = useServices();
  const { translate } = useTranslator();
  const playButtonSize = useWindowDimensions().height < MIN_HEIGHT_WITH_LARGE_BUTTON ? 60 : 68;
  return (
    <View style={styles.row}>
      {station ? <FavouriteButton station={station} /> : <ShuffleButton />}
      <IconButton
        icon="skip-previous"
        size={iconSize.skip}
        label={translate('common.previous')}
        onPress={playback.skipToPrevious}
      />
      <PlayPauseButton
        feedback="scale"
        hasInsetRing={false}
        color="background"
        size={playButtonSize / 2}
        style={[styles.playButton, { width: playButtonSize, height: playButtonSize }]}
      />
      <IconButton
        icon="skip-next"
        size={iconSize.skip}
        label={translate('common.next')}
        onPress={playback.skipToNext}
      />
      {station ? <ReturnToMusicButton /> : <RepeatButton />}
    </View>
  );
}

const useStyles = createStyles(({ colors, isHighContrast, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    paddingVertical: spacing.xs,
  },
  playButton: { backgroundColor: isHighContrast ? colors.accentFill : colors.text },
}));
