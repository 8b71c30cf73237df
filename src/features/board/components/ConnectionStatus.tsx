import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AccessibleGroup } from '../../../components/AccessibleGroup';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { BoardConnectionState, BoardErrorCause } from '../../../services/board/BoardService';
import { CONNECTION_STATE_KEYS } from '../../../services/board/connectionStateKeys';
import { MAX_RETRY_COUNT } from '../../../services/board/createBoardLink';
import { createStyles } from '../../../theme/createStyles';
import type { ThemeColors } from '../../../theme/palettes';
import { useTheme } from '../../../theme/useTheme';
import { useBoardState } from '../hooks/useBoardState';

export const STATE_APPEARANCES: Record<
  BoardConnectionState,
  { icon: IconName; color: keyof ThemeColors; containerColor: keyof ThemeColors }
> = {
  disconnected: {
    icon: 'remove-circle-outline',
    color: 'textSecondary',
    containerColor: 'surfaceVariant',
  },
  connecting: { icon: 'sync', color: 'accent', containerColor: 'surfaceVariant' },
  connected: { icon: 'checkmark-circle', color: 'accent', containerColor: 'accentContainer' },
  error: { icon: 'alert-circle', color: 'error', containerColor: 'errorContainer' },
};

const ERROR_CAUSE_KEYS: Record<BoardErrorCause, TranslationKey> = {
  unreachable: 'board.errorUnreachable',
  connectionLost: 'board.errorConnectionLost',
  notPaired: 'board.errorNotPaired',
  disabled: 'board.errorDisabled',
  permissionRequired: 'board.errorPermission',
  unsupported: 'board.unsupportedMessage',
};

export function ConnectionStatus(): ReactNode {
  const styles = useStyles();
  const { iconSize, isLargeText } = useTheme();
  const { translate } = useTranslator();
  const connectionState = useBoardState('connectionState');
  const errorCause = useBoardState('errorCause');
  const retryNumber = useBoardState('retryNumber');

  const { icon, color } = STATE_APPEARANCES[connectionState];
  const stateText = translate(CONNECTION_STATE_KEYS[connectionState]);
  const errorText = errorCause ? translate(ERROR_CAUSE_KEYS[errorCause]) : undefined;
  useAnnouncement(errorText ?? stateText);

  return (
    <AccessibleGroup style={styles.status}>
      <View style={styles.stateRow}>
        {!isLargeText && <Icon name={icon} size={iconSize.trailing} color={color} />}
        <AppText variant="rowTitle" color={color} align="center">
          {stateText}
        </AppText>
      </View>
      {errorText && (
        <AppText color="textSecondary" align="center">
          {errorText}
        </AppText>
      )}
      {retryNumber !== null && (
        <AppText variant="subtitle" color="textSecondary" align="center">
          {translate('board.retryProgress', { number: retryNumber, total: MAX_RETRY_COUNT })}
        </AppText>
      )}
    </AccessibleGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
  stateRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
}));
