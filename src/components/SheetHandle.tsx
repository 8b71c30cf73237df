import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Touchable } from './Touchable';
import { useTranslator } from './useTranslator';

/** The drag handle, which is also the Close button for screen readers and keyboards. */
export function SheetHandle({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  return (
    <Touchable
      label={translate('common.close')}
      feedback="none"
      hasInsetRing
      style={styles.target}
      onPress={onClose}
    >
      <View style={styles.handle} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchTarget }) => ({
  // The target reaches over the top of the content, which starts with a title.
  target: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: 96,
    height: touchTarget,
    marginBottom: -spacing.xxl,
    paddingTop: spacing.sm + 2,
    borderRadius: radius.card,
  },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
