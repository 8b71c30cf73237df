import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';

/** Lays out buttons or chips in a row that wraps when the text grows. */
export function ButtonRow(props: ViewProps & { justify?: ViewStyle['justifyContent'] }): ReactNode {
  const { justify = 'flex-start', style, ...viewProps } = props;
  return <View style={[useStyles().row, { justifyContent: justify }, style]} {...viewProps} />;
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
