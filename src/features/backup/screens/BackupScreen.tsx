import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { BackupContents } from '../components/BackupContents';
import { RestoreSheet } from '../components/RestoreSheet';
import { useBackupActions } from '../hooks/useBackupActions';

export function BackupScreen(): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const { isLargeText } = useTheme();
  const { translate } = useTranslator();
  const playlists = useStore(services.playlists.store, (state) => state.playlists);
  const favouriteCount = useStore(services.radio.store, (state) => state.favourites.length);
  const customStationCount = useStore(services.radio.store, (state) => state.customStations.length);
  const presetCount = useStore(services.effects.store, (state) => state.presets.length);
  const { isBusy, failure, pickedBackup, ...actions } = useBackupActions();

  return (
    <ScrollScreen title={translate('backup.title')} hasBackButton>
      <View style={styles.intro}>
        {!isLargeText && <IconTile icon="archive-outline" size={64} style={styles.tile} />}
        <View style={styles.introTexts}>
          <AppText variant="header" role="heading">
            {translate('backup.introTitle')}
          </AppText>
          <AppText variant="subtitle" color="textSecondary">
            {translate('backup.introMessage')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="primary"
          icon="download-outline"
          label={translate('backup.exportAction')}
          disabled={isBusy}
          onPress={actions.exportBackup}
        />
        <Button
          icon="folder-open-outline"
          label={translate('backup.restoreAction')}
          disabled={isBusy}
          onPress={actions.pickBackup}
        />
      </View>
      {isBusy && <ActivityIndicator aria-label={translate('common.loading')} />}
      {failure && (
        <Banner
          isError
          icon="alert-circle"
          title={translate(failure.titleKey)}
          message={translate(...failure.message)}
        />
      )}
      <BackupContents
        title={translate('backup.currentContent')}
        counts={{
          playlistCount: playlists.length,
          itemCount: playlists.reduce((sum, { items }) => sum + items.length, 0),
          favouriteCount,
          customStationCount,
          presetCount,
        }}
      />
      {pickedBackup && (
        <RestoreSheet
          backup={pickedBackup}
          onConfirm={actions.confirmRestore}
          onClose={actions.cancelRestore}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
  tile: { borderRadius: radius.card, backgroundColor: colors.accentContainer },
  introTexts: { flex: 1, gap: spacing.xs },
  actions: { gap: spacing.sm },
}));
