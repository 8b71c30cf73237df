import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { MenuRow } from '../../../components/MenuRow';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { PairedDevice } from '../../../platform/BluetoothSerial';
import { isLikelySerialDevice } from '../../../services/board/isLikelySerialDevice';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useBoardState } from '../hooks/useBoardState';

function PairedDeviceRow({ device }: { device: PairedDevice }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { board } = useServices();
  const { translate } = useTranslator();

  const connectButton = !device.isLowEnergyOnly && (
    <Button
      variant="accent"
      isCompact
      text={translate('board.connect')}
      label={translate('board.connectTo', { name: device.name })}
      style={isLargeText && styles.stackedButton}
      onPress={() => void board.connectBoard(device)}
    />
  );
  return (
    <View>
      <MenuRow
        icon="bluetooth"
        label={device.name}
        // Modules of one kind share a factory name, so only the address tells them apart.
        description={device.isLowEnergyOnly ? translate('board.lowEnergyOnly') : device.address}
        trailing={!isLargeText && connectButton}
      />
      {isLargeText && connectButton}
    </View>
  );
}

export function PairedDeviceSection(): ReactNode {
  const { board } = useServices();
  const { translate } = useTranslator();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const selectedAddress = useBoardState('device')?.address;
  const otherDevices = useBoardState('pairedDevices').filter(
    (device) => device.address !== selectedAddress,
  );
  const serialDevices = otherDevices.filter(isLikelySerialDevice);

  return (
    <Section title={translate('board.pairedDevices')}>
      {(isShowingAll ? otherDevices : serialDevices).map((device) => (
        <PairedDeviceRow key={device.address} device={device} />
      ))}
      {serialDevices.length < otherDevices.length && (
        <MenuRow
          icon="eye-outline"
          label={translate('board.showAll')}
          description={translate('board.showAllHint')}
          isOn={isShowingAll}
          onPress={() => setIsShowingAll(!isShowingAll)}
        />
      )}
      <MenuRow
        icon="add"
        label={translate('board.pairDevice')}
        hasChevron
        onPress={() => board.openBluetoothSettings()}
      />
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stackedButton: { alignSelf: 'flex-start', marginLeft: spacing.md, marginBottom: spacing.md },
}));
