import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import { getRemainingDurationMs } from '../getRemainingDurationMs';

/** "2 of 24 · 1 h 32 min left". */
export function QueueSummary(): ReactNode {
  const { library, playback } = useServices();
  const { translate, formatDuration, formatNumber, formatSpokenDuration } = useTranslator();
  const items = useStore(playback.store, (state) => state.items);
  const currentIndex = useStore(playback.store, (state) => state.currentIndex);
  const catalog = useStore(library.store, (state) => state.catalog);
  const remainingMs = getRemainingDurationMs(items, currentIndex, catalog);

  function formatSummary(formatTime: (durationMs: number) => string): string {
    return joinDetails(
      translate('queue.position', {
        position: formatNumber(currentIndex + 1),
        total: formatNumber(items.length),
      }),
      remainingMs > 0 && translate('queue.timeLeft', { duration: formatTime(remainingMs) }),
    );
  }

  return (
    <AccessibleGroup role="group" aria-label={formatSummary(formatSpokenDuration)}>
      <AppText variant="subtitle" color="textSecondary">
        {formatSummary(formatDuration)}
      </AppText>
    </AccessibleGroup>
  );
}
