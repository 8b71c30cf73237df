import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { useServices } from '../../../components/ServicesContext';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../components/useTranslator';
import type { VolumeKind } from '../../../platform/MediaLibrary';
import type { Volume } from '../../../services/library/LibraryService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useOpenDirectory } from '../../navigation/hooks/useOpenDirectory';

const VOLUME_ICONS: Record<VolumeKind, IconName> = {
  internal: 'phone-portrait-outline',
  sd: 'sd-card',
  usb: 'usb-drive',
};

export function VolumeCard({ volume, name }: { volume: Volume; name: string }): ReactNode {
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const { library } = useServices();
  const { translate } = useTranslator();
  const openDirectory = useOpenDirectory();
  const [isDialogOpen, setDialogOpen] = useState(false);

  function getStatusText(): string {
    if (!volume.isMounted) return translate('directories.volumeUnavailable');
    if (volume.needsGrant) return translate('directories.volumeNeedsGrant');
    return translate('common.trackCount', { count: volume.trackCount });
  }

  function confirmDialog(): void {
    setDialogOpen(false);
    if (volume.isMounted) void library.requestUsbGrant(volume.id);
    else library.forgetVolume(volume.id);
  }

  return (
    <Card>
      <Touchable
        label={`${name}, ${getStatusText()}`}
        hasInsetRing
        style={styles.row}
        onPress={() => (volume.isAvailable ? openDirectory(volume.id) : setDialogOpen(true))}
      >
        {!isLargeText && (
          <IconTile
            icon={VOLUME_ICONS[volume.kind]}
            color={volume.isMounted ? 'accent' : 'textSecondary'}
            style={styles.tile}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="rowTitle" color={volume.isMounted ? 'text' : 'textSecondary'}>
            {name}
          </AppText>
          <AppText variant="subtitle" color={volume.needsGrant ? 'accent' : 'textSecondary'}>
            {getStatusText()}
          </AppText>
        </View>
        {volume.isMounted && (
          <Icon name="chevron-forward" size={iconSize.trailing} color="textSecondary" />
        )}
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={name}
          message={translate(
            volume.isMounted ? 'directories.usbGrantMessage' : 'directories.unpluggedMessage',
          )}
          action={{
            label: translate(
              volume.isMounted ? 'directories.usbGrantAction' : 'directories.forgetVolume',
            ),
            isDestructive: !volume.isMounted,
            onPress: confirmDialog,
          }}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.card,
  },
  tile: { borderRadius: radius.tile },
  texts: { flex: 1 },
}));
