import type { ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import type { ThemeColors } from '../theme/palettes';
import type { TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: TextStyle['textAlign'];
}

export function AppText(props: AppTextProps): ReactNode {
  const { variant = 'body', color = 'text', align = 'left', style, ...textProps } = props;
  const { typography, colors } = useTheme();
  return (
    <Text
      // The theme's sizes already include the system's font scale.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        style,
      ]}
      {...textProps}
    />
  );
}
