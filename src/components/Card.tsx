import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';

/** A bordered surface. `hasDividers` draws a hairline between its direct children. */
export function Card(props: ViewProps & { hasDividers?: boolean }): ReactNode {
  const { hasDividers, style, children, ...viewProps } = props;
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {hasDividers
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider bold />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = createStyles(({ cardBorder, colors, radius }) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...cardBorder,
  },
}));
