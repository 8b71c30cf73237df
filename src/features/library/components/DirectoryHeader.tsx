import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Artwork } from '../../../components/Artwork';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { CollectionHeader } from '../../../components/CollectionBar';
import { IconButton } from '../../../components/IconButton';
import { useTrack } from '../../../components/useTrack';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import type { DirectoryListing } from '../../../services/library/LibraryCatalog';
import type { ArtworkTint } from '../../../theme/artworkColors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { Breadcrumbs } from './Breadcrumbs';

interface DirectoryHeaderProps {
  listing: DirectoryListing;
  name: string;
  tint: ArtworkTint;
  onPlay: (isShuffled: boolean) => void;
  onAddToQueue: () => void;
  onLayout: ViewProps['onLayout'];
}

const ARTWORK_SIZE = 104;
const MAX_DISPLAY_NAME_LENGTH = 12;

export function DirectoryHeader(props: DirectoryHeaderProps): ReactNode {
  const { listing, name, tint, onPlay, onAddToQueue, onLayout } = props;
  const styles = useStyles();
  const { isLargeText, radius } = useTheme();
  const { translate, formatDuration } = useTranslator();
  const artworkTrack = useTrack(listing.artworkTrackId);
  const regularVariant = name.length <= MAX_DISPLAY_NAME_LENGTH ? 'display' : 'headline';
  return (
    <CollectionHeader tint={tint} onLayout={onLayout}>
      <Breadcrumbs directories={listing.breadcrumbs} />
      <View style={styles.summary}>
        {!isLargeText && (
          <Artwork
            track={artworkTrack}
            size={ARTWORK_SIZE}
            borderRadius={radius.card}
            placeholderIcon="folder"
          />
        )}
        <View style={styles.texts}>
          <AppText variant={isLargeText ? 'title' : regularVariant} role="heading">
            {name}
          </AppText>
          <AppText variant="subtitle" color="textSecondary">
            {joinDetails(
              translate('common.trackCount', { count: listing.trackCount }),
              listing.totalDurationMs > 0 && formatDuration(listing.totalDurationMs),
            )}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          isCompact
          icon="add"
          label={translate('directories.addToQueue')}
          text={translate('options.addToQueue')}
          style={!isLargeText && styles.leadingButton}
          onPress={onAddToQueue}
        />
        <IconButton
          variant="tonal"
          icon="shuffle"
          label={translate('directories.shuffleDirectory')}
          onPress={() => onPlay(true)}
        />
        <Button
          variant="primary"
          icon="play"
          label={translate('directories.playDirectory')}
          onPress={() => onPlay(false)}
        />
      </ButtonRow>
    </CollectionHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  leadingButton: { marginRight: 'auto' },
  texts: { flex: 1, gap: spacing.xs },
}));
