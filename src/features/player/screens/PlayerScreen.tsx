import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsWideWindow } from '../../navigation/hooks/useIsWideWindow';
import { QueuePanel } from '../../queue/components/QueuePanel';
import { PlayerPanel } from '../components/PlayerPanel';

/** A wide window shows the Player in its own pane, so this tab shows the Queue there. */
export function PlayerScreen(): ReactNode {
  const isFocused = useIsFocused();
  return useIsWideWindow() ? <QueuePanel /> : <PlayerPanel isVisible={isFocused} />;
}
