import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslator } from '../../../components/useTranslator';
import { useTheme } from '../../../theme/useTheme';
import { TAB_NAMES, type TabName } from '../routes';
import { TabButton, type TabSelectorProps } from './TabButton';
import { TAB_DEFINITIONS } from './tabDefinitions';

/** Labels every tab when all labels fit, otherwise only the selected one, if that fits. */
export function TabBar(props: TabSelectorProps): ReactNode {
  const { translate } = useTranslator();
  const { estimateTextWidth, touchTarget } = useTheme();
  const { width } = useWindowDimensions();

  const getLabelWidth = (tabName: TabName): number =>
    estimateTextWidth(translate(TAB_DEFINITIONS[tabName].labelKey), 'tabLabel');
  const getTabWidth = (tabName: TabName): number => Math.max(touchTarget, getLabelWidth(tabName));
  const doAllLabelsFit = TAB_NAMES.reduce((sum, name) => sum + getTabWidth(name), 0) <= width;
  const doesActiveLabelFit =
    getTabWidth(props.activeTab) + (TAB_NAMES.length - 1) * touchTarget <= width;

  return (
    <View role="tablist" aria-label={translate('navigation.tabs')} style={{ flexDirection: 'row' }}>
      {TAB_NAMES.map((tabName) => {
        const isLabelVisible =
          doAllLabelsFit || (tabName === props.activeTab && doesActiveLabelFit);
        return (
          <TabButton
            key={tabName}
            tabName={tabName}
            isLabelVisible={isLabelVisible}
            style={{ flexGrow: 1, flexBasis: isLabelVisible ? getTabWidth(tabName) : touchTarget }}
            {...props}
          />
        );
      })}
    </View>
  );
}
