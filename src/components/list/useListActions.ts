import { useContext } from 'react';

import type { IconName } from '../Icon';
import { useTranslator } from '../useTranslator';
import { ReorderRowContext } from './ReorderRowContext';

/** A command on one row, shown as a menu entry and as a screen-reader action. */
export interface RowAction {
  name: string;
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Move up, Move down and Remove, as far as the enclosing `ReorderList` allows them. */
export function useListActions(): RowAction[] {
  const { translate } = useTranslator();
  const { moveUp, moveDown, remove } = useContext(ReorderRowContext) ?? {};
  const actions: (RowAction | undefined)[] = [
    moveUp && {
      name: 'moveUp',
      label: translate('common.moveUp'),
      icon: 'arrow-up',
      onPress: moveUp,
    },
    moveDown && {
      name: 'moveDown',
      label: translate('common.moveDown'),
      icon: 'arrow-down',
      onPress: moveDown,
    },
    remove && {
      name: 'remove',
      label: translate('common.remove'),
      icon: 'trash-outline',
      onPress: remove,
    },
  ];
  return actions.filter((action) => action !== undefined);
}
