import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { useFocusView } from '../../../components/keyboard/useFocusView';
import type { TrackList } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { createStyles } from '../../../theme/createStyles';
import { useDirectoryName } from '../../library/hooks/useDirectoryName';

interface PickerDirectoryBarProps {
  directory: DirectorySummary;
  /** Of the directory and its subdirectories. */
  trackIds: readonly string[];
  trackList: TrackList;
  onLeave: () => void;
}

export function PickerDirectoryBar(props: PickerDirectoryBarProps): ReactNode {
  const { directory, trackIds, trackList, onLeave } = props;
  const styles = useStyles();
  const { translate } = useTranslator();
  const name = useDirectoryName(directory);
  const areAllSelected = useStore(trackList, ({ selectedKeys }) =>
    trackIds.every((trackId) => selectedKeys?.has(trackId)),
  );

  // The row that opened the directory had the focus, and is gone.
  const focusView = useFocusView();
  const leaveButtonRef = useRef<View>(null);
  useEffect(() => focusView(leaveButtonRef), [focusView]);

  function toggleAllTracks(): void {
    const selectedKeys = new Set(trackList.getState().selectedKeys);
    for (const trackId of trackIds) {
      if (areAllSelected) selectedKeys.delete(trackId);
      else selectedKeys.add(trackId);
    }
    trackList.setState({ selectedKeys });
  }

  return (
    <ButtonRow justify="space-between" style={styles.bar}>
      <View style={styles.location}>
        <IconButton
          ref={leaveButtonRef}
          variant="tonal"
          icon="arrow-up"
          label={translate('playlists.parentDirectory')}
          onPress={onLeave}
        />
        <AppText variant="header" role="heading">
          {name}
        </AppText>
      </View>
      <Button
        variant="text"
        label={translate(areAllSelected ? 'playlists.deselectAll' : 'options.selectAll')}
        onPress={toggleAllTracks}
      />
    </ButtonRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  location: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md + 2 },
}));
