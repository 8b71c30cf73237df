import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useTranslator } from '../../../components/useTranslator';
import { useOpenTab } from '../../navigation/hooks/useOpenTab';
import { QueueList, type QueueListProps } from './QueueList';

/** The list, or its loading or empty state. */
export function QueueContent(listProps: QueueListProps): ReactNode {
  const { playback } = useServices();
  const { translate } = useTranslator();
  const openTab = useOpenTab();
  const isRestored = useStore(playback.store, (state) => state.isRestored);
  const isEmpty = useStore(playback.store, (state) => state.items.length === 0);

  if (!isRestored) return <SkeletonRows />;
  if (!isEmpty) return <QueueList {...listProps} />;
  return (
    <ScrollContent>
      <EmptyState
        icon="list-outline"
        title={translate('queue.emptyTitle')}
        message={translate('queue.emptyBody')}
        action={{
          label: translate('queue.browseDirectories'),
          icon: 'folder-outline',
          onPress: () => openTab('directories'),
        }}
      />
    </ScrollContent>
  );
}
