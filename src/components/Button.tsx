import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ThemeColors } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'accent' | 'outlined' | 'text' | 'destructive';

export interface ButtonProps extends TouchableProps {
  /** The visible text, when it differs from the spoken `label`. */
  text?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Draws a 40 dp pill inside the 48 dp touch target. */
  isCompact?: boolean;
}

const TEXT_COLORS: Record<ButtonVariant, keyof ThemeColors> = {
  primary: 'onAccentFill',
  tonal: 'text',
  accent: 'accent',
  outlined: 'text',
  text: 'accent',
  destructive: 'error',
};

export function Button(props: ButtonProps): ReactNode {
  const { text, icon, variant = 'tonal', isCompact, style, children, ...touchableProps } = props;
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  // Large text needs the width, but a check shows state and so stays.
  const isIconShown = !isLargeText || icon === 'checkmark';
  const color = props.disabled ? 'textSecondary' : TEXT_COLORS[variant];
  const fillStyle = styles[props.disabled && variant !== 'text' ? 'tonal' : variant];
  return (
    <Touchable feedback="scale" style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.pill, isCompact && styles.compact, fillStyle]}>
        {icon && isIconShown && <Icon name={icon} size={iconSize.trailing - 2} color={color} />}
        {children}
        <AppText variant="button" color={color} align="center">
          {text ?? props.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => {
  const { colors, contrastBorder, radius, spacing, touchTarget } = theme;
  return {
    target: {
      minHeight: touchTarget,
      minWidth: touchTarget,
      maxWidth: '100%',
      justifyContent: 'center',
      borderRadius: radius.sheet,
    },
    pill: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: theme.isLargeText ? spacing.md : spacing.xl,
      paddingVertical: spacing.xs,
      borderRadius: radius.sheet,
    },
    compact: { minHeight: 40, paddingHorizontal: spacing.lg - 1 },
    primary: { backgroundColor: colors.accentFill },
    tonal: { backgroundColor: colors.surfaceVariant, ...contrastBorder },
    accent: { backgroundColor: colors.accentContainer, ...contrastBorder },
    outlined: { backgroundColor: colors.surface, ...theme.cardBorder },
    text: { paddingHorizontal: spacing.md },
    destructive: { backgroundColor: colors.errorContainer, ...contrastBorder },
  };
});
