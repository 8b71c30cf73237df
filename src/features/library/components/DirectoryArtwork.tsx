import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Artwork } from '../../../components/Artwork';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { useArtwork } from '../../../components/useArtwork';
import { useTrack } from '../../../components/useTrack';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { createStyles } from '../../../theme/createStyles';

/** The artwork of a directory's first track with a badge, or a plain directory icon. */
export function DirectoryArtwork({ directory }: { directory: DirectorySummary }): ReactNode {
  const styles = useStyles();
  const track = useTrack(directory.artworkTrackId);
  if (!useArtwork(track, 'small')) return <IconTile icon="folder" />;
  return (
    <View>
      <Artwork track={track} />
      <View style={styles.badge}>
        <Icon name="folder" size={14} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.background,
  },
}));
