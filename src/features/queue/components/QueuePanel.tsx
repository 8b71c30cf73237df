import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme/useTheme';
import { QueueContent } from './QueueContent';
import { QueueHeader } from './QueueHeader';

/** The Queue as a page, which a wide window shows beside the Player. */
export function QueuePanel(): ReactNode {
  const { colors, spacing } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: colors.background }}>
      <QueueHeader />
      <QueueContent backgroundColor={colors.background} />
    </View>
  );
}
