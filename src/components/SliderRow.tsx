import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Slider } from './Slider';

/** A card row that shows a slider under its label and current value. */
export function SliderRow(props: ComponentProps<typeof Slider>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.texts} aria-hidden>
        <AppText variant="rowTitle" color={props.isDisabled ? 'textSecondary' : 'text'}>
          {props.label}
        </AppText>
        <AppText variant="subtitle" color="textSecondary">
          {props.valueText}
        </AppText>
      </View>
      <Slider {...props} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
