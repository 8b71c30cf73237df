import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AccessibleGroup } from './AccessibleGroup';
import { useTranslator } from './useTranslator';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '42%'] as const;

export function SkeletonRows(): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  return (
    <AccessibleGroup role="progressbar" aria-label={translate('common.loading')}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.block, styles.artwork]} />
          <View style={styles.lines}>
            <View style={[styles.block, { width }]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </View>
      ))}
    </AccessibleGroup>
  );
}

const useStyles = createStyles(({ colors, contrastBorder, radius, rowHeight, spacing }) => ({
  row: {
    height: rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
  },
  block: {
    height: 12,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceVariant,
    ...contrastBorder,
  },
  artwork: { width: 48, height: 48 },
  lines: { flex: 1, gap: spacing.sm },
  subtitle: { width: '32%', height: 10 },
}));
