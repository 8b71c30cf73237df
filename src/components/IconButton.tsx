import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import type { ThemeColors } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  size?: number;
  color?: keyof ThemeColors;
  variant?: 'plain' | 'tonal' | 'primary';
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, size, color, variant = 'plain', style, children, ...touchableProps } = props;
  const styles = useStyles();
  const enabledColor = variant === 'primary' ? 'onAccentFill' : color;
  return (
    <Touchable
      feedback={variant === 'plain' ? 'highlight' : 'scale'}
      hasInsetRing={variant === 'plain'}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={props.disabled ? 'outline' : enabledColor} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, radius, touchTarget }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  tonal: { backgroundColor: colors.surfaceVariant, ...contrastBorder },
  primary: { backgroundColor: colors.accentFill },
}));
