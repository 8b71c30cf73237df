import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '../../../components/Dialog';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';

/** Explains the "modify system settings" permission before the system's screen opens. */
export function RingtonePermissionDialog(): ReactNode {
  const { ringtone } = useServices();
  const { translate } = useTranslator();
  const isOpen = useStore(ringtone.store, (state) => state.explainedTrackId !== null);
  if (!isOpen) return null;
  return (
    <Dialog
      title={translate('ringtone.permissionTitle')}
      message={translate('ringtone.permissionMessage')}
      action={{ label: translate('ringtone.openSettings'), onPress: ringtone.openPermissionScreen }}
      onClose={ringtone.dismissExplanation}
    />
  );
}
