import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AccessibleGroup } from './AccessibleGroup';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SwitchIndicator } from './Switch';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  /** Makes the row a switch in this state. */
  isOn?: boolean;
  /** Makes the row a radio button in this state. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Drawn at the end of the row. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a settings card or of an options sheet. Without `onPress` it only shows its text. */
export function MenuRow(props: MenuRowProps): ReactNode {
  const { label, icon, description, value, isOn, isSelected, isDestructive, onPress } = props;
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const spokenLabel = [label, value, description].filter(Boolean).join(', ');
  const labelColor = props.isDisabled ? 'textSecondary' : isDestructive ? 'error' : 'text';

  const content = (
    <>
      {icon && !isLargeText && (
        <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      )}
      <AccessibleGroup style={styles.texts} accessible={!onPress}>
        <View style={styles.labelAndValue}>
          <AppText variant="rowTitle" color={labelColor}>
            {label}
          </AppText>
          {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {description !== undefined && (
          <AppText variant="subtitle" color="textSecondary">
            {description}
          </AppText>
        )}
      </AccessibleGroup>
      {props.trailing}
      {isOn !== undefined && <SwitchIndicator isOn={isOn} />}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'outline'}
        />
      )}
      {props.hasChevron && (
        <Icon name="chevron-forward" size={iconSize.trailing} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={spokenLabel}
      role={isOn !== undefined ? 'switch' : isSelected !== undefined ? 'radio' : 'button'}
      aria-checked={isOn ?? isSelected}
      disabled={props.isDisabled}
      hasInsetRing
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText, radius, spacing }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isLargeText ? spacing.sm : spacing.md,
    paddingHorizontal: isLargeText ? spacing.md : spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
