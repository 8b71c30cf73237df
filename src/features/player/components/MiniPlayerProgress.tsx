import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { createStyles } from '../../../theme/createStyles';

export function MiniPlayerProgress(): ReactNode {
  const styles = useStyles();
  const { positionMs, durationMs } = useStore(useServices().playback.progressStore);
  const fraction = durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;
  return <View style={[styles.line, { transform: [{ scaleX: fraction }] }]} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  line: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 2,
    transformOrigin: 'left',
    backgroundColor: colors.text,
  },
}));
