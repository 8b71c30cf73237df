import type { TranslationKey } from '../../i18n/TranslationKey';
import type { BoardConnectionState } from './BoardService';

export const CONNECTION_STATE_KEYS: Record<BoardConnectionState, TranslationKey> = {
  disconnected: 'board.stateDisconnected',
  connecting: 'board.stateConnecting',
  connected: 'board.stateConnected',
  error: 'board.stateError',
};
