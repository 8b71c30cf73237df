import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { MAX_TRACK_COUNT } from '../../../services/library/LibraryService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';

/** The running count of a scan, or the cause of a failed one. */
export function ScanStatus(): ReactNode {
  const styles = useStyles();
  const { iconSize } = useTheme();
  const { library } = useServices();
  const { translate } = useTranslator();
  const { phase, trackCount, error } = useStore(library.store, (state) => state.scan);

  if (phase !== 'idle') {
    const text = translate(
      phase === 'listing' ? 'directories.scanning' : 'directories.readingTags',
      {
        count: trackCount,
      },
    );
    return (
      <AccessibleGroup role="progressbar" aria-label={text} style={styles.progress}>
        <View aria-hidden>
          <ActivityIndicator size={iconSize.small} />
        </View>
        <AppText variant="subtitle" color="textSecondary">
          {text}
        </AppText>
      </AccessibleGroup>
    );
  }
  if (!error) return null;
  return (
    <Banner
      isError
      icon="alert-circle-outline"
      title={translate('directories.scanIncomplete')}
      message={
        error === 'readFailed'
          ? translate('library.scanFailed')
          : translate('library.trackLimitExceeded', { limit: MAX_TRACK_COUNT })
      }
      action={{ label: translate('common.retry'), onPress: library.rescanLibrary }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
}));
