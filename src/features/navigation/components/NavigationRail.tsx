import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { TAB_NAMES } from '../routes';
import { TabButton, type TabSelectorProps } from './TabButton';

export function NavigationRail(props: TabSelectorProps): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const { isLargeText } = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView style={[styles.rail, { marginTop: useSafeAreaInsets().top }]}>
      <View
        role="tablist"
        aria-label={translate('navigation.tabs')}
        style={[styles.tabs, !isShortWindow && styles.spacedTabs]}
      >
        {TAB_NAMES.map((tabName) => (
          <TabButton key={tabName} tabName={tabName} isLabelVisible={!isLargeText} {...props} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ cardBorder, spacing }) => ({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    minWidth: 88,
    borderRightWidth: cardBorder.borderWidth,
    borderColor: cardBorder.borderColor,
  },
  tabs: { paddingHorizontal: spacing.sm },
  spacedTabs: { gap: spacing.md, paddingVertical: spacing.xl },
}));
