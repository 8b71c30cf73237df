import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/createStyles';

/** A column inside the page gutter, for content above or in place of full-width rows. */
export function GutterView({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().column}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
