import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { STREAM_STATUS_KEYS } from '../hooks/useNowPlayingText';
import { usePlayback } from '../hooks/usePlayback';

/** Replaces the position bar, since a stream has no position. */
export function StreamStatusBar(): ReactNode {
  const styles = useStyles();
  const { iconSize } = useTheme();
  const status = usePlayback('status');
  const text = useTranslator().translate(STREAM_STATUS_KEYS[status]);
  const isUnreachable = status === 'unreachable';
  const color = isUnreachable ? 'error' : 'text';
  useAnnouncement(status === 'reconnecting' ? text : undefined);
  return (
    <View style={styles.bar}>
      <View style={styles.line} />
      <Icon name={isUnreachable ? 'alert-circle' : 'radio'} size={iconSize.small} color={color} />
      <AppText variant="sectionLabel" color={color} align="center">
        {text}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    opacity: 0.14,
  },
}));
