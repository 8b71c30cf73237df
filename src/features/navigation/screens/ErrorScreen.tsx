import type { ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { openBugReport } from '../../../services/settings/openBugReport';
import { useTheme } from '../../../theme/useTheme';
import { NoticeSnackbar } from '../components/NoticeSnackbar';

/** Lets the screen render before the insets are known; the router's own provider is gone by now. */
const UNMEASURED_METRICS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const services = useServices();
  const { playback } = services;
  const { colors, spacing } = useTheme();
  const { translate } = useTranslator();
  const hasNowPlaying = useStore(playback.store, (state) => state.nowPlaying !== null);
  const isPlayIntended = useStore(playback.store, (state) => state.isPlayIntended);
  return (
    <SafeAreaProvider initialMetrics={UNMEASURED_METRICS}>
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
        <ScrollContent>
          <EmptyState
            isError
            icon="bandage-outline"
            title={translate('navigation.errorTitle')}
            message={translate('navigation.errorMessage')}
            action={{ label: translate('navigation.errorRetry'), onPress: onRetry }}
          >
            <ButtonRow justify="center">
              {hasNowPlaying && (
                <Button
                  isCompact
                  icon={isPlayIntended ? 'pause' : 'play'}
                  label={translate(isPlayIntended ? 'common.pause' : 'common.play')}
                  onPress={playback.togglePlayback}
                />
              )}
              <Button
                isCompact
                icon="bug-outline"
                label={translate('settings.reportBug')}
                onPress={() => openBugReport(services)}
              />
            </ButtonRow>
          </EmptyState>
        </ScrollContent>
        <NoticeSnackbar bottomOffset={spacing.xxl * 2} />
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
