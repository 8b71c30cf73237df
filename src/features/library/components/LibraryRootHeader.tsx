import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { getVolumeName } from '../../../services/library/getVolumeName';
import { createStyles } from '../../../theme/createStyles';
import { useShuffleAll } from '../hooks/useShuffleAll';
import { ScanStatus } from './ScanStatus';
import { VolumeCard } from './VolumeCard';

export function LibraryRootHeader({ hasTracks }: { hasTracks: boolean }): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const volumes = useStore(useServices().library.store, (state) => state.volumes);
  const shuffleAll = useShuffleAll();
  return (
    <View style={styles.header}>
      <ScanStatus />
      {volumes.map((volume) => (
        <VolumeCard
          key={volume.id}
          volume={volume}
          name={getVolumeName(volume.id, volumes, translate)}
        />
      ))}
      {hasTracks && (
        <ButtonRow justify="space-between" style={styles.titleRow}>
          <AppText variant="title" role="heading">
            {translate('directories.topDirectories')}
          </AppText>
          <Button
            isCompact
            variant="primary"
            icon="shuffle"
            label={translate('directories.shuffleAll')}
            onPress={shuffleAll}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.sm + 2, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  titleRow: { marginTop: spacing.sm },
}));
