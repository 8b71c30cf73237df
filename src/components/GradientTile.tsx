import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getTileGradient } from '../theme/artworkColors';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface GradientTileProps {
  /** Selects the colours, so that an item always has the same ones. */
  seedText: string;
  icon?: IconName;
  size?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const ICON_SIZE_RATIO = 0.46;

/** The picture of a station, a genre, or a track that has no artwork. */
export function GradientTile(props: GradientTileProps): ReactNode {
  const { seedText, icon, size = 48, style, children } = props;
  const { colors, contrastBorder, isHighContrast, radius } = useTheme();
  return (
    <LinearGradient
      colors={isHighContrast ? [colors.surface, colors.surface] : getTileGradient(seedText)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        { width: size, height: size, borderRadius: radius.thumbnail, overflow: 'hidden' },
        { alignItems: 'center', justifyContent: 'center' },
        contrastBorder,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={size * ICON_SIZE_RATIO} color="onTile" />}
      {children}
    </LinearGradient>
  );
}
