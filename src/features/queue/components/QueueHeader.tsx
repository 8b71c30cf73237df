import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../components/ServicesContext';
import { ToggleIconButton } from '../../../components/ToggleIconButton';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useOpenPlayerDialog } from '../../player/hooks/useOpenPlayerDialog';
import { QueueSummary } from './QueueSummary';

/** The header does not scroll, so in a shorter window its buttons are icons beside the title. */
const MIN_HEIGHT_WITH_BUTTON_ROW = 500;

export function QueueHeader(): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { translate } = useTranslator();
  const { playback } = useServices();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_WITH_BUTTON_ROW || isLargeText;
  const isEmpty = useStore(playback.store, (state) => state.items.length === 0);
  const hasTracks = useStore(
    playback.store,
    ({ items }) => items[0] !== undefined && items[0].kind !== 'station',
  );
  const isShuffled = useStore(playback.store, (state) => state.isShuffled);
  const openDialog = useOpenPlayerDialog();

  const saveButton = {
    icon: 'bookmark-outline',
    label: translate('queue.saveAsPlaylist'),
    onPress: () => openDialog('saveQueue'),
  } as const;
  const clearButton = {
    icon: 'trash-outline',
    label: translate('common.clear'),
    onPress: () => playback.clearQueue(),
  } as const;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <AppText variant={isLargeText ? 'header' : 'title'} role="heading">
            {translate('queue.title')}
          </AppText>
          {!isEmpty && <QueueSummary />}
        </View>
        <ButtonRow>
          {isCompact && hasTracks && <IconButton {...saveButton} />}
          {isCompact && !isEmpty && <IconButton {...clearButton} />}
          {hasTracks && (
            <ToggleIconButton
              icon="shuffle"
              label={translate('common.shuffle')}
              isOn={isShuffled}
              onPress={() => playback.toggleShuffle()}
            />
          )}
        </ButtonRow>
      </View>
      {!isCompact && !isEmpty && (
        <ButtonRow>
          {hasTracks && <Button isCompact {...saveButton} />}
          <Button isCompact {...clearButton} />
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  header: {
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
