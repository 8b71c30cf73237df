import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDismissAction } from '../../../components/useDismissAction';
import type { TrackEntry } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { AddToPlaylistSheet } from '../../playlists/components/AddToPlaylistSheet';
import { useQueueOptions } from '../hooks/useQueueOptions';
import type { TrackListActionsProps } from './TrackListActions';

type SelectionBarProps = TrackListActionsProps & { selectedKeys: ReadonlySet<string> };

export function SelectionBar(props: SelectionBarProps): ReactNode {
  const { trackList, selectedKeys, getEntries, onRemove } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { translate, formatNumber } = useTranslator();
  const [openSheet, setOpenSheet] = useState<'options' | 'playlists'>();
  const countText = translate('options.selectedCount', { count: selectedKeys.size });

  const getSelectedEntries = (): TrackEntry[] =>
    getEntries().filter(({ key }) => selectedKeys.has(key));
  const getTrackIds = (): string[] => getSelectedEntries().map(({ trackId }) => trackId);
  const endSelection = (): void => trackList.setState({ selectedKeys: null });
  const queueOptions = useQueueOptions(getTrackIds, () => setOpenSheet('playlists'));
  const removeOption = onRemove && {
    label: translate('common.remove'),
    icon: 'trash-outline' as const,
    isDestructive: true,
    onPress: () => onRemove(getSelectedEntries().map(({ key }) => key)),
  };

  function toggleAllKeys(): void {
    const keys = getEntries().map(({ key }) => key);
    const areAllSelected = keys.every((key) => selectedKeys.has(key));
    trackList.setState({ selectedKeys: new Set(areAllSelected ? [] : keys) });
  }

  useDismissAction(endSelection, useIsFocused());
  useAnnouncement(countText);

  const actionsButton = {
    label: translate('options.selectionActions'),
    disabled: selectedKeys.size === 0,
    onPress: () => setOpenSheet('options'),
  };
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={translate('options.endSelection')} onPress={endSelection} />
      <AppText variant="button" style={styles.count}>
        {isLargeText ? formatNumber(selectedKeys.size) : countText}
      </AppText>
      <IconButton
        icon="checkmark-done-outline"
        label={translate('options.selectAll')}
        onPress={toggleAllKeys}
      />
      {isLargeText ? (
        <IconButton variant="primary" icon="ellipsis-horizontal" {...actionsButton} />
      ) : (
        <Button isCompact variant="primary" {...actionsButton} />
      )}
      {openSheet === 'options' && (
        <OptionsSheet
          title={countText}
          options={[...queueOptions, removeOption ?? false]}
          onClose={() => setOpenSheet(undefined)}
          onOptionDone={endSelection}
        />
      )}
      {openSheet === 'playlists' && (
        <AddToPlaylistSheet
          trackIds={getTrackIds()}
          onAdded={endSelection}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ cardBorder, colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
    ...cardBorder,
  },
  count: { flex: 1 },
}));
