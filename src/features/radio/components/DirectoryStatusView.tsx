import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { useTranslator } from '../../../components/useTranslator';
import type { RadioDirectoryStatus } from '../../../services/radio/RadioDirectory';
import { createStyles } from '../../../theme/createStyles';
import { GutterView } from './GutterView';

interface DirectoryStatusViewProps {
  status: RadioDirectoryStatus;
  onRefresh: () => void;
}

/** The download's progress, or the offer to replace an old or partial copy. */
export function DirectoryStatusView({ status, onRefresh }: DirectoryStatusViewProps): ReactNode {
  const { progress, isOutdated, error } = status;
  const styles = useStyles();
  const { translate } = useTranslator();

  if (progress) {
    const text = translate('radio.downloadProgress', { count: progress.stationCount });
    return (
      <GutterView>
        <View style={styles.progress}>
          <AppText variant="subtitle" color="textSecondary">
            {text}
          </AppText>
          <View>
            <ProgressBar
              aria-label={translate('common.loading')}
              indeterminate={progress.fraction === undefined}
              progress={progress.fraction}
              style={styles.bar}
            />
          </View>
        </View>
      </GutterView>
    );
  }
  if (!isOutdated) return null;
  return (
    <GutterView>
      <Banner
        icon={error ? 'alert-circle-outline' : 'time-outline'}
        title={translate(error ? 'radio.refreshFailedTitle' : 'radio.outdatedTitle')}
        message={translate(error ? 'radio.refreshFailedMessage' : 'radio.outdatedMessage')}
        action={{ label: translate(error ? 'common.retry' : 'radio.refresh'), onPress: onRefresh }}
      />
    </GutterView>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
  bar: { borderRadius: radius.pill },
}));
