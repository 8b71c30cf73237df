import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { Icon } from '../Icon';

/** For pointers only: the keyboard and the screen reader move a row through its actions. */
export function DragHandle({ onDragStart }: { onDragStart: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      testID="drag-handle"
      style={useStyles().handle}
      onStartShouldSetResponder={() => true}
      onResponderGrant={onDragStart}
    >
      <Icon name="reorder-two-outline" color="textSecondary" />
    </View>
  );
}

const useStyles = createStyles(({ touchTarget }) => ({
  handle: {
    width: touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
}));
