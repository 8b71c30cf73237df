import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import type { TabName } from '../routes';
import { TAB_DEFINITIONS } from './tabDefinitions';

export interface TabSelectorProps {
  activeTab: TabName;
  onSelectTab: (tabName: TabName) => void;
}

interface TabButtonProps extends TabSelectorProps {
  tabName: TabName;
  isLabelVisible: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TabButton(props: TabButtonProps): ReactNode {
  const { tabName, activeTab, isLabelVisible, onSelectTab, style } = props;
  const styles = useStyles();
  const { isHighContrast } = useTheme();
  const { labelKey, icon, selectedIcon } = TAB_DEFINITIONS[tabName];
  const label = useTranslator().translate(labelKey);
  const isSelected = tabName === activeTab;
  const selectedColor = isHighContrast ? 'accent' : 'text';
  const color = isSelected ? selectedColor : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      hasInsetRing
      style={[styles.tab, style]}
      onPress={() => onSelectTab(tabName)}
    >
      <Icon name={isSelected ? selectedIcon : icon} color={color} />
      {isLabelVisible && (
        <AppText
          variant="tabLabel"
          color={color}
          align="center"
          style={isSelected && styles.selectedLabel}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, spacing, touchTarget, typography }) => ({
  tab: {
    minHeight: 54,
    minWidth: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  selectedLabel: {
    fontFamily: typography.header.fontFamily,
    fontWeight: typography.header.fontWeight,
  },
}));
