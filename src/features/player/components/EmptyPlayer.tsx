import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { GradientTile } from '../../../components/GradientTile';
import { useServices } from '../../../components/ServicesContext';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { LibraryState } from '../../../services/library/LibraryService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { ScanStatus } from '../../library/components/ScanStatus';
import { useRescan } from '../../library/hooks/useRescan';
import { useShuffleAll } from '../../library/hooks/useShuffleAll';
import { useOpenTab } from '../../navigation/hooks/useOpenTab';
import { SleepTimerChip } from '../../sleep-timer/components/SleepTimerChip';

type LibraryStatus = 'denied' | 'blocked' | 'scanning' | 'empty' | 'ready';

const TEXT_KEYS: Record<LibraryStatus, [title: TranslationKey, message: TranslationKey]> = {
  denied: ['player.welcomeTitle', 'directories.permissionMessage'],
  blocked: ['player.welcomeTitle', 'directories.permissionBlockedMessage'],
  scanning: ['player.emptyTitle', 'player.scanningMessage'],
  empty: ['directories.emptyTitle', 'directories.emptyMessage'],
  ready: ['player.emptyTitle', 'player.emptyMessage'],
};

const MAX_TILE_SIZE = 240;
const TILE_HEIGHT_RATIO = 0.28;

function selectLibraryStatus({ permission, catalog, hasScanned }: LibraryState): LibraryStatus {
  if (permission !== 'granted') return permission === 'blocked' ? 'blocked' : 'denied';
  if (catalog.getTrackCount() > 0) return 'ready';
  return hasScanned ? 'empty' : 'scanning';
}

export function EmptyPlayer(): ReactNode {
  const styles = useStyles();
  const { isLargeText, radius } = useTheme();
  const { library, sleepTimer } = useServices();
  const { translate } = useTranslator();
  const status = useStore(library.store, selectLibraryStatus);
  const isTimerActive = useStore(sleepTimer.store, (state) => state.phase !== 'inactive');
  const openTab = useOpenTab();
  const hasTile = !useIsShortWindow() && !isLargeText;
  const tileSize = Math.min(MAX_TILE_SIZE, useWindowDimensions().height * TILE_HEIGHT_RATIO);
  const [titleKey, messageKey] = TEXT_KEYS[status];

  const grantAction = {
    label: translate('directories.grantAccess'),
    onPress: library.requestPermission,
  };
  const mainActions: Record<LibraryStatus, ButtonProps | undefined> = {
    denied: grantAction,
    blocked: grantAction,
    scanning: undefined,
    empty: { label: translate('directories.rescan'), onPress: useRescan() },
    ready: {
      label: translate('directories.shuffleAll'),
      icon: 'shuffle',
      onPress: useShuffleAll(),
    },
  };
  const mainAction = mainActions[status];

  return (
    <View style={styles.container}>
      {hasTile && (
        <GradientTile
          seedText=""
          icon="musical-notes"
          size={tileSize}
          style={[styles.tile, { borderRadius: (radius.artwork * tileSize) / MAX_TILE_SIZE }]}
        />
      )}
      <AppText variant={isLargeText ? 'title' : 'headline'} align="center" role="heading">
        {translate(titleKey)}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {translate(messageKey)}
      </AppText>
      {mainAction ? <Button variant="primary" {...mainAction} /> : <ScanStatus />}
      <ButtonRow justify="center">
        {status === 'ready' && (
          <Button
            isCompact
            icon="folder-outline"
            label={translate('player.browseDirectories')}
            onPress={() => openTab('directories')}
          />
        )}
        <Button
          isCompact
          icon="radio-outline"
          label={translate('player.findStation')}
          onPress={() => openTab('radio')}
        />
        {isTimerActive && <SleepTimerChip />}
      </ButtonRow>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl * 2,
  },
  tile: { marginBottom: spacing.lg },
  message: { maxWidth: 288, marginBottom: spacing.sm },
}));
