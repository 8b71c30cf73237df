import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { useFocusView } from '../../../components/keyboard/useFocusView';
import { Screen } from '../../../components/Screen';
import { type Segment, SegmentedControl } from '../../../components/SegmentedControl';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import type { Station } from '../../../services/radio/Station';
import { RADIO_TABS, type RadioTab } from '../../../services/settings/Settings';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { CustomStationDialog } from '../components/CustomStationDialog';
import { CustomTab } from '../components/CustomTab';
import { FavouritesTab } from '../components/FavouritesTab';
import { GutterView } from '../components/GutterView';
import { SearchTab } from '../components/SearchTab';
import { RADIO_TAB_LABEL_KEYS } from '../radioTabLabels';

/** The window height, divided by the text scale, below which the controls scroll with the rows. */
const MIN_HEIGHT_WITH_FIXED_CONTROLS = 560;

export function RadioScreen(): ReactNode {
  const styles = useStyles();
  const { radio, settings } = useServices();
  const { translate } = useTranslator();
  const { textScale } = useTheme();
  const areControlsFixed =
    useWindowDimensions().height / textScale >= MIN_HEIGHT_WITH_FIXED_CONTROLS;
  const isOnline = useStore(radio.store, (state) => state.isOnline);
  const isRestored = useStore(radio.store, (state) => state.isRestored);
  const storedTab = useSetting('radioTab');
  const [dialog, setDialog] = useState<{ station?: Station }>();

  // Controls that scroll with the rows are remounted by a tab change, which drops their focus.
  const isTabFocusLost = useRef(false);
  const focusView = useFocusView();
  function restoreTabFocus(view: View | null): void {
    if (!view || !isTabFocusLost.current) return;
    isTabFocusLost.current = false;
    requestAnimationFrame(() => focusView({ current: view }));
  }

  const tab = storedTab === 'search' && !isOnline ? 'favourites' : storedTab;
  const openTab = (radioTab: RadioTab): void => void settings.updateSettings({ radioTab });
  const segments = RADIO_TABS.map((value): Segment<RadioTab> => {
    const isDisabled = value === 'search' && !isOnline;
    const icon = isDisabled ? 'cloud-offline-outline' : undefined;
    return { value, label: translate(RADIO_TAB_LABEL_KEYS[value]), icon, isDisabled };
  });
  const controls = (
    <View style={styles.controls}>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={translate('radio.offlineTitle')}
          message={translate('radio.offlineMessage')}
        />
      )}
      <SegmentedControl
        label={translate('navigation.radio')}
        segments={segments}
        value={tab}
        selectedSegmentRef={restoreTabFocus}
        onChange={(selectedTab) => {
          isTabFocusLost.current = !areControlsFixed && selectedTab !== tab;
          openTab(selectedTab);
        }}
      />
    </View>
  );

  function renderTab(): ReactNode {
    if (!isRestored) return <SkeletonRows />;
    const scrollingControls = !areControlsFixed && controls;
    switch (tab) {
      case 'search':
        return <SearchTab controls={scrollingControls} />;
      case 'favourites':
        return (
          <FavouritesTab
            controls={scrollingControls}
            onOpenSearch={isOnline ? () => openTab('search') : undefined}
          />
        );
      case 'custom':
        return (
          <CustomTab
            controls={scrollingControls}
            onAdd={() => setDialog({})}
            onEdit={(station) => setDialog({ station })}
          />
        );
    }
  }

  return (
    <Screen
      title={translate('navigation.radio')}
      actions={
        <IconButton icon="add" label={translate('radio.addStream')} onPress={() => setDialog({})} />
      }
    >
      {areControlsFixed && <GutterView>{controls}</GutterView>}
      {renderTab()}
      {dialog && (
        <CustomStationDialog
          station={dialog.station}
          onSaved={() => openTab('custom')}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.md },
}));
