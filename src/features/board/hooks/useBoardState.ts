import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import type { BoardState } from '../../../services/board/BoardService';

export function useBoardState<Key extends keyof BoardState>(key: Key): BoardState[Key] {
  return useStore(useServices().board.store, (state) => state[key]);
}
