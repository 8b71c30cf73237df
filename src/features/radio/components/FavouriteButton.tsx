import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from '../../../components/IconButton';
import type { Station } from '../../../services/radio/Station';
import { useFavouriteAction } from '../hooks/useFavouriteAction';

type FavouriteButtonProps = { station: Station } & Omit<IconButtonProps, 'icon' | 'label'>;

export function FavouriteButton({ station, ...buttonProps }: FavouriteButtonProps): ReactNode {
  const { isFavourite, label, icon, onPress } = useFavouriteAction(station);
  return (
    <IconButton
      icon={icon}
      label={label}
      color={isFavourite ? 'accent' : 'textSecondary'}
      onPress={onPress}
      {...buttonProps}
    />
  );
}
