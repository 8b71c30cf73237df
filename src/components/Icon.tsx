import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ThemeColors } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';

const MATERIAL_GLYPHS = {
  shuffle: 'shuffle-variant',
  repeat: 'repeat',
  'repeat-one': 'repeat-once',
  'skip-next': 'skip-next',
  'skip-previous': 'skip-previous',
  'sd-card': 'micro-sd',
  'usb-drive': 'usb-flash-drive-outline',
  keyboard: 'keyboard-outline',
} as const;

type MaterialName = keyof typeof MATERIAL_GLYPHS;
export type IconName = MaterialName | keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

function isMaterialName(name: IconName): name is MaterialName {
  return name in MATERIAL_GLYPHS;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size, color = 'text' }: IconProps): ReactNode {
  const { colors, iconSize } = useTheme();
  const glyphProps = { size: size ?? iconSize.leading, color: colors[color], 'aria-hidden': true };
  return isMaterialName(name) ? (
    <MaterialCommunityIcons name={MATERIAL_GLYPHS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}
