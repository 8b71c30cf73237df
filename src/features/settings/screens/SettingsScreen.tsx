import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MenuRow } from '../../../components/MenuRow';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { CONNECTION_STATE_KEYS } from '../../../services/board/connectionStateKeys';
import { openBugReport } from '../../../services/settings/openBugReport';
import { AppearanceSection } from '../components/AppearanceSection';
import { LibrarySection } from '../components/LibrarySection';
import { PlaybackSection } from '../components/PlaybackSection';

export function SettingsScreen(): ReactNode {
  const services = useServices();
  const { translate } = useTranslator();
  const connectionState = useStore(services.board.store, (state) => state.connectionState);
  return (
    <ScrollScreen title={translate('navigation.settings')}>
      <AppearanceSection />
      <PlaybackSection />
      <LibrarySection />
      <Section title={translate('settings.devices')}>
        <MenuRow
          label={translate('board.title')}
          icon="hardware-chip-outline"
          value={translate(CONNECTION_STATE_KEYS[connectionState])}
          hasChevron
          onPress={() => router.navigate('/settings/board')}
        />
        <MenuRow
          label={translate('keyboard.title')}
          icon="keyboard"
          hasChevron
          onPress={() => router.navigate('/settings/shortcuts')}
        />
      </Section>
      <Section title={translate('settings.help')}>
        <MenuRow
          label={translate('settings.reportBug')}
          icon="bug-outline"
          onPress={() => openBugReport(services)}
        />
        <MenuRow
          label={translate('settings.about')}
          icon="information-circle-outline"
          hasChevron
          onPress={() => router.navigate('/settings/about')}
        />
      </Section>
    </ScrollScreen>
  );
}
