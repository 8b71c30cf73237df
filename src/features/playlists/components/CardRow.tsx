import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useKeyBindings } from '../../../components/keyboard/useKeyBindings';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';

export const CARD_ARTWORK_SIZE = 64;

interface CardRowProps {
  title: string;
  subtitle: string;
  /** Left out when large text needs the width. */
  leading: ReactNode;
  /** Draws a dashed outline, for a card that adds a playlist. */
  isAction?: boolean;
  onPress: () => void;
  onOpenOptions?: () => void;
}

export function CardRow(props: CardRowProps): ReactNode {
  const { title, subtitle, onOpenOptions } = props;
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const { translate } = useTranslator();
  const [hasFocus, setHasFocus] = useState(false);
  useKeyBindings({ ContextMenu: onOpenOptions, 'Shift+F10': onOpenOptions }, hasFocus);

  return (
    <View style={styles.cell}>
      <Card style={[styles.card, props.isAction && styles.actionCard]}>
        <Touchable
          label={`${title}, ${subtitle}`}
          hasInsetRing
          style={styles.target}
          onPress={props.onPress}
          onLongPress={onOpenOptions}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
        >
          {!isLargeText && props.leading}
          <View style={styles.texts}>
            <AppText variant="header">{title}</AppText>
            <AppText variant="subtitle" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
        </Touchable>
        {onOpenOptions && (
          <IconButton
            icon="ellipsis-vertical"
            size={iconSize.trailing}
            color="textSecondary"
            label={translate('common.optionsFor', { name: title })}
            onPress={onOpenOptions}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  cell: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs + 1 },
  card: { flexDirection: 'row', alignItems: 'center' },
  actionCard: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    padding: spacing.sm + 2,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 2 },
}));
