import { useContext, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useKeyBindings } from '../keyboard/useKeyBindings';
import { Touchable } from '../Touchable';
import { useTranslator } from '../useTranslator';
import { DragHandle } from './DragHandle';
import { PlayingIndicator } from './PlayingIndicator';
import { ReorderRowContext } from './ReorderRowContext';
import { useListActions, type RowAction } from './useListActions';

export type { RowAction } from './useListActions';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A track number, in a column before the row's touch target. */
  ordinal?: number;
  /** Artwork or a badge. Left out when large text needs the width. */
  leading?: ReactNode;
  /** Sits outside the row's touch target, so it may be a control. */
  trailing?: ReactNode;
  isCurrent?: boolean;
  /** Animates the bars of the current row. */
  isPlaying?: boolean;
  isDimmed?: boolean;
  /** Makes the row a checkbox in this state. Undefined outside selection mode. */
  isSelected?: boolean;
  /** Spoken after the visible text, which is the label so that voice control can match it. */
  accessibilityHint?: string;
  accessibilityActions?: RowAction[];
  onPress: () => void;
  /** `listActions` are the enclosing list's entries for the menu: move and remove. */
  onOpenOptions?: (listActions: RowAction[]) => void;
}

/** The window width, divided by the text scale, below which `leading` is left out. */
const MIN_WIDTH_WITH_LEADING = 240;

/** One item to the screen reader, whose actions do what the row's gestures and buttons do. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, isCurrent, isSelected, onOpenOptions } = props;
  const styles = useStyles();
  const { iconSize, isLargeText, reorderTitleLineCount, textScale } = useTheme();
  const { translate } = useTranslator();
  const hasRoomForLeading = useWindowDimensions().width / textScale >= MIN_WIDTH_WITH_LEADING;
  const reorderRow = useContext(ReorderRowContext);
  const listActions = useListActions();
  const [hasFocus, setHasFocus] = useState(false);

  const isSelecting = isSelected !== undefined;
  const openOptions = onOpenOptions && !isSelecting ? () => onOpenOptions(listActions) : undefined;
  useKeyBindings({ ContextMenu: openOptions, 'Shift+F10': openOptions }, hasFocus);

  const optionsActions = openOptions
    ? [{ name: 'options', label: translate('keyboard.rowOptions'), onPress: openOptions }]
    : [];
  const actions = [...optionsActions, ...(props.accessibilityActions ?? []), ...listActions];
  const labelParts = [title, subtitle];
  if (isCurrent) labelParts.push(translate('keyboard.currentRow'));
  // Rows of a ReorderList have a fixed height; the others grow with large text.
  const maxLineCount = isLargeText && !reorderRow ? undefined : 1;
  const maxTitleLineCount = reorderRow ? reorderTitleLineCount : maxLineCount;
  const titleColor = props.isDimmed ? 'textSecondary' : isCurrent ? 'accent' : 'text';

  return (
    <View
      style={[styles.row, isCurrent && reorderRow && styles.current, isSelected && styles.selected]}
    >
      {props.ordinal !== undefined && hasRoomForLeading && (
        <AppText aria-hidden color="textSecondary" align="center" style={styles.ordinal}>
          {props.ordinal}
        </AppText>
      )}
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityHint={props.accessibilityHint}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        hasInsetRing
        style={[styles.target, reorderRow && styles.fixedHeightTarget]}
        onPress={props.onPress}
        onLongPress={openOptions}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      >
        {hasRoomForLeading && props.leading}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            {isCurrent && <PlayingIndicator isPlaying={props.isPlaying ?? false} />}
            <AppText variant="rowTitle" color={titleColor} numberOfLines={maxTitleLineCount}>
              {title}
            </AppText>
          </View>
          {subtitle ? (
            <AppText variant="subtitle" color="textSecondary" numberOfLines={maxLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accent' : 'outline'}
          />
        )}
      </Touchable>
      {props.trailing}
      {openOptions && (
        <IconButton
          icon="ellipsis-vertical"
          size={iconSize.trailing}
          color="textSecondary"
          label={translate('common.optionsFor', { name: title })}
          // The screen reader reaches the options through the row's action.
          importantForAccessibility="no"
          onPress={openOptions}
        />
      )}
      {reorderRow?.startDrag && <DragHandle onDragStart={reorderRow.startDrag} />}
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, radius, reorderRowHeight, rowHeight, spacing, typography }) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginLeft: spacing.sm,
      marginRight: spacing.xs,
      borderRadius: radius.tile,
    },
    current: { backgroundColor: colors.surfaceVariant },
    selected: { backgroundColor: colors.accentContainer },
    target: {
      flex: 1,
      minHeight: rowHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: spacing.sm,
      borderRadius: radius.tile,
    },
    fixedHeightTarget: { height: reorderRowHeight, paddingVertical: 0 },
    ordinal: { minWidth: typography.body.fontSize * 2, marginLeft: spacing.sm, flexShrink: 0 },
    texts: { flex: 1, gap: 2 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  }),
);
