import { type ReactNode, useEffect } from 'react';

import { ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useTranslator } from '../../../components/useTranslator';
import { BluetoothSetupState } from '../components/BluetoothSetupState';
import { ConnectionCard } from '../components/ConnectionCard';
import { MessageSection } from '../components/MessageSection';
import { PairedDeviceSection } from '../components/PairedDeviceSection';
import { useBoardState } from '../hooks/useBoardState';

function BoardContent(): ReactNode {
  const bluetoothStatus = useBoardState('bluetoothStatus');
  const pairedDevices = useBoardState('pairedDevices');
  const device = useBoardState('device');

  if (bluetoothStatus === null) return <SkeletonRows />;
  if (pairedDevices.length === 0) return <BluetoothSetupState bluetoothStatus={bluetoothStatus} />;
  return (
    <>
      <ConnectionCard />
      {device && <MessageSection />}
      <PairedDeviceSection />
    </>
  );
}

export function BoardScreen(): ReactNode {
  const { board } = useServices();
  const { translate } = useTranslator();

  useEffect(() => {
    void board.refreshDevices();
  }, [board]);

  return (
    <ScrollScreen title={translate('board.title')} hasBackButton>
      <BoardContent />
    </ScrollScreen>
  );
}
