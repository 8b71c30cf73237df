import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ThemeColors } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: keyof ThemeColors;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a neutral square, in the position of artwork. */
export function IconTile({ icon, color = 'accent', size = 48, style }: IconTileProps): ReactNode {
  const { colors, contrastBorder, radius } = useTheme();
  return (
    <View
      style={[
        { width: size, height: size, alignItems: 'center', justifyContent: 'center' },
        { borderRadius: radius.thumbnail, backgroundColor: colors.surfaceVariant },
        contrastBorder,
        style,
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
