import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AccessibleGroup } from './AccessibleGroup';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A message that stays while its cause lasts. Screen readers announce its title. */
export function Banner({ icon, title, message, isError, action }: BannerProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const color = isError ? 'error' : 'text';
  useAnnouncement(title);
  return (
    <View style={[styles.banner, isError && styles.errorBanner]}>
      <Icon name={icon} color={color} />
      <AccessibleGroup style={isLargeText ? styles.stackedTexts : styles.texts}>
        <AppText variant="button" color={color}>
          {title}
        </AppText>
        {message && (
          <AppText variant="subtitle" color={isError ? 'error' : 'textSecondary'}>
            {message}
          </AppText>
        )}
      </AccessibleGroup>
      {action && <Button isCompact variant="outlined" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, isLargeText, radius, spacing }) => ({
  banner: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
    ...contrastBorder,
  },
  errorBanner: { backgroundColor: colors.errorContainer },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
}));
