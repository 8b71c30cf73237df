import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';

/** One of several choices. The selected chip has a check as well as a fill. */
export function Chip(props: ButtonProps & { isSelected: boolean }): ReactNode {
  const { isSelected, icon, ...buttonProps } = props;
  return (
    <Button
      isCompact
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'primary' : 'tonal'}
      icon={isSelected ? 'checkmark' : icon}
      {...buttonProps}
    />
  );
}
