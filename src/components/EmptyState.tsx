import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { useIsShortWindow } from './useIsShortWindow';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Secondary actions. */
  children?: ReactNode;
}

/** The empty and error state of every screen. It belongs inside a view that scrolls. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, title, message, isError, action, children } = props;
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const hasTile = !useIsShortWindow() && !isLargeText;
  useAnnouncement(isError ? title : undefined);
  return (
    <View style={styles.container}>
      {hasTile && (
        <View style={[styles.tile, isError && styles.errorTile]}>
          <Icon name={icon} size={iconSize.emptyState} color={isError ? 'error' : 'accent'} />
        </View>
      )}
      <AppText variant="title" align="center" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {action && <Button variant="primary" {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, isLargeText, radius, spacing }) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: isLargeText ? 0 : spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl * 2,
  },
  tile: {
    width: 112,
    height: 112,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.artwork,
    backgroundColor: colors.accentContainer,
    ...contrastBorder,
  },
  errorTile: { backgroundColor: colors.errorContainer },
  text: { flexShrink: 0 },
  message: { marginBottom: spacing.lg },
}));
