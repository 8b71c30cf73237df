import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState, type EmptyStateProps } from '../../../components/EmptyState';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { BluetoothStatus } from '../../../platform/BluetoothSerial';
import { useBoardState } from '../hooks/useBoardState';

/** Explains why there are no paired devices to show, and offers the step that changes it. */
export function BluetoothSetupState(props: { bluetoothStatus: BluetoothStatus }): ReactNode {
  const { board } = useServices();
  const { translate } = useTranslator();
  const isPermissionBlocked = useBoardState('isPermissionBlocked');
  const connectionState = useBoardState('connectionState');

  const contentByStatus: Record<BluetoothStatus, EmptyStateProps> = {
    unsupported: {
      icon: 'bluetooth',
      title: translate('board.unsupportedTitle'),
      message: translate('board.unsupportedMessage'),
    },
    permissionRequired: {
      icon: 'lock-closed-outline',
      title: translate('board.permissionTitle'),
      message: translate(
        isPermissionBlocked ? 'board.permissionBlockedMessage' : 'board.permissionMessage',
      ),
      action: {
        label: translate(isPermissionBlocked ? 'board.openAppSettings' : 'board.grantAccess'),
        onPress: () => void board.requestPermission(),
      },
    },
    disabled: {
      icon: 'bluetooth',
      title: translate('board.disabledTitle'),
      message: translate('board.disabledMessage'),
      action: {
        label: translate('board.enableBluetooth'),
        onPress: () => void board.enableBluetooth(),
      },
    },
    enabled: {
      icon: 'hardware-chip-outline',
      title: translate('board.nothingPairedTitle'),
      message: translate('board.nothingPairedMessage'),
      action: {
        label: translate('board.openBluetoothSettings'),
        onPress: () => board.openBluetoothSettings(),
      },
    },
  };

  return (
    <EmptyState {...contentByStatus[props.bluetoothStatus]}>
      {connectionState !== 'disconnected' && (
        <Button
          variant="text"
          label={translate('board.disconnect')}
          onPress={() => void board.disconnectBoard()}
        />
      )}
    </EmptyState>
  );
}
