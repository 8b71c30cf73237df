import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';

export function PermissionEmptyState(): ReactNode {
  const { library } = useServices();
  const { translate } = useTranslator();
  const isBlocked = useStore(library.store, (state) => state.permission === 'blocked');
  return (
    <EmptyState
      icon="folder-open-outline"
      title={translate('directories.permissionTitle')}
      message={translate(
        isBlocked ? 'directories.permissionBlockedMessage' : 'directories.permissionMessage',
      )}
      action={{ label: translate('directories.grantAccess'), onPress: library.requestPermission }}
    />
  );
}
