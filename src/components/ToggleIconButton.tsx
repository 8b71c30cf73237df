import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { IconButton, type IconButtonProps } from './IconButton';

/** An icon that shows its on state by colour and by a dot. */
export function ToggleIconButton(props: IconButtonProps & { isOn: boolean }): ReactNode {
  const { isOn, role = 'switch', ...buttonProps } = props;
  const styles = useStyles();
  return (
    <IconButton
      role={role}
      aria-checked={role === 'switch' ? isOn : undefined}
      color={isOn ? 'accent' : 'textSecondary'}
      {...buttonProps}
    >
      {isOn && <View style={styles.dot} />}
    </IconButton>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
