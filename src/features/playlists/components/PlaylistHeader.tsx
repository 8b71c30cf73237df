import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { CollectionHeader } from '../../../components/CollectionBar';
import { useTranslator } from '../../../components/useTranslator';
import type { Playlist } from '../../../services/playlists/Playlist';
import type { ArtworkTint } from '../../../theme/artworkColors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { PlaylistArtwork } from './PlaylistArtwork';

interface PlaylistHeaderProps {
  playlist: Playlist;
  description: string;
  isPlayable: boolean;
  tint: ArtworkTint;
  onPlay: (isShuffled: boolean) => void;
  onLayout: ViewProps['onLayout'];
}

const ARTWORK_SIZE = 168;
const MIN_WINDOW_HEIGHT_WITH_ARTWORK = 560;
const MAX_DISPLAY_NAME_LENGTH = 18;

export function PlaylistHeader(props: PlaylistHeaderProps): ReactNode {
  const { playlist, description, isPlayable, tint, onPlay, onLayout } = props;
  const styles = useStyles();
  const { isLargeText, radius } = useTheme();
  const { translate } = useTranslator();
  const { height } = useWindowDimensions();
  const hasItems = playlist.items.length > 0;
  const hasArtwork = hasItems && !isLargeText && height >= MIN_WINDOW_HEIGHT_WITH_ARTWORK;
  const isNameShort = playlist.name.length <= MAX_DISPLAY_NAME_LENGTH && !isLargeText;

  return (
    <CollectionHeader
      tint={tint}
      style={[styles.header, !hasItems && styles.emptyHeader]}
      onLayout={onLayout}
    >
      {hasArtwork && (
        <PlaylistArtwork playlist={playlist} size={ARTWORK_SIZE} borderRadius={radius.sheet} />
      )}
      <View style={styles.texts}>
        <AppText variant={isNameShort ? 'display' : 'headline'} align="center" role="heading">
          {playlist.name}
        </AppText>
        <AppText variant="subtitle" color="textSecondary" align="center">
          {description}
        </AppText>
      </View>
      {hasItems && (
        <ButtonRow justify="center">
          <Button
            variant="outlined"
            icon="shuffle"
            label={translate('playlists.shufflePlaylist')}
            text={translate('common.shuffle')}
            disabled={!isPlayable}
            style={styles.button}
            onPress={() => onPlay(true)}
          />
          <Button
            variant="primary"
            icon="play"
            label={translate('playlists.playPlaylist')}
            text={translate('common.play')}
            disabled={!isPlayable}
            style={styles.button}
            onPress={() => onPlay(false)}
          />
        </ButtonRow>
      )}
    </CollectionHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.lg },
  emptyHeader: { paddingBottom: spacing.xxl * 2 },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  button: { minWidth: 116 },
}));
