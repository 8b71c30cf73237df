import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { BoardDevice } from '../../../services/board/BoardService';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/useTheme';
import { useBoardState } from '../hooks/useBoardState';
import { ConnectionStatus, STATE_APPEARANCES } from './ConnectionStatus';

const BADGE_SIZE = 72;

function ConnectionButtons({ device }: { device: BoardDevice }): ReactNode {
  const styles = useStyles();
  const { board } = useServices();
  const { translate } = useTranslator();
  const connectionState = useBoardState('connectionState');
  const connectBoard = (): void => void board.connectBoard(device);
  const isDisconnected = connectionState === 'disconnected';

  return (
    <ButtonRow justify="center" style={styles.buttons}>
      {connectionState === 'error' && (
        <Button variant="primary" label={translate('common.retry')} onPress={connectBoard} />
      )}
      {/* One element for both actions, so that it keeps the focus when the state changes. */}
      <Button
        variant={isDisconnected ? 'primary' : 'tonal'}
        label={translate(isDisconnected ? 'board.connect' : 'board.disconnect')}
        onPress={isDisconnected ? connectBoard : () => void board.disconnectBoard()}
      />
    </ButtonRow>
  );
}

export function ConnectionCard(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { translate } = useTranslator();
  const device = useBoardState('device');
  const { color, containerColor } = STATE_APPEARANCES[useBoardState('connectionState')];

  return (
    <Card style={styles.card}>
      <View style={[styles.badge, { backgroundColor: colors[containerColor] }]}>
        <Icon name="hardware-chip" size={BADGE_SIZE / 2} color={color} />
      </View>
      <AppText variant="title" align="center" role="heading">
        {device ? device.name : translate('board.noBoardTitle')}
      </AppText>
      {device ? (
        <>
          <ConnectionStatus />
          <ConnectionButtons device={device} />
        </>
      ) : (
        <AppText color="textSecondary" align="center">
          {translate('board.noBoardMessage')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ contrastBorder, isLargeText, radius, spacing }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    paddingHorizontal: isLargeText ? spacing.md : spacing.xl,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    ...contrastBorder,
  },
  buttons: { marginTop: spacing.sm },
}));
