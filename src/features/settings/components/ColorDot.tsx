import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../theme/useTheme';

interface ColorDotProps {
  color: string;
  size: number;
  children?: ReactNode;
}

export function ColorDot({ color, size, children }: ColorDotProps): ReactNode {
  const { cardBorder, radius } = useTheme();
  return (
    <View
      style={[
        { width: size, height: size, alignItems: 'center', justifyContent: 'center' },
        { borderRadius: radius.pill, backgroundColor: color },
        cardBorder,
      ]}
    >
      {children}
    </View>
  );
}
