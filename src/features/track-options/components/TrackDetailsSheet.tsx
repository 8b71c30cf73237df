import type { ReactNode } from 'react';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../components/ServicesContext';
import { Sheet } from '../../../components/Sheet';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { formatClockDuration } from '../../../lib/formatClockDuration';
import { getVolumeName } from '../../../services/library/getVolumeName';
import { isExternalTrackId } from '../../../services/library/libraryIds';
import type { Track } from '../../../services/library/Track';
import { createStyles } from '../../../theme/createStyles';

const BYTES_PER_MEGABYTE = 1_000_000;

export function TrackDetailsSheet(props: { track: Track; onClose: () => void }): ReactNode {
  const { track, onClose } = props;
  const styles = useStyles();
  const { volumes } = useServices().library.store.getState();
  const { translate, formatNumber, formatDate } = useTranslator();
  const isInLibrary = !isExternalTrackId(track.id);
  const size = formatNumber(track.sizeBytes / BYTES_PER_MEGABYTE, { maximumSignificantDigits: 3 });

  const details: [TranslationKey, string | false | undefined][] = [
    ['options.detailTitle', track.title],
    ['options.detailArtist', track.artist],
    ['options.detailAlbum', track.album],
    ['options.detailDisc', track.discNo?.toString()],
    ['options.detailTrackNumber', track.trackNo?.toString()],
    ['options.detailDuration', track.durationMs > 0 && formatClockDuration(track.durationMs)],
    ['options.detailFileName', track.fileName],
    ['options.detailPath', isInLibrary && `/${track.directoryPath}`],
    ['options.detailVolume', getVolumeName(track.volumeId, volumes, translate)],
    ['options.detailSize', track.sizeBytes > 0 && translate('options.megabytes', { size })],
    ['options.detailDate', track.lastModifiedMs > 0 && formatDate(track.lastModifiedMs)],
  ];

  return (
    <Sheet isPadded title={translate('options.details')} onClose={onClose}>
      {details.map(
        ([labelKey, value]) =>
          value && (
            <AccessibleGroup key={labelKey} style={styles.detail}>
              <AppText color="textSecondary" style={styles.label}>
                {translate(labelKey)}
              </AppText>
              <AppText style={styles.value}>{value}</AppText>
            </AccessibleGroup>
          ),
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  detail: { flexDirection: isLargeText ? 'column' : 'row', columnGap: spacing.lg },
  label: isLargeText ? {} : { width: '32%' },
  value: isLargeText ? {} : { flex: 1 },
}));
