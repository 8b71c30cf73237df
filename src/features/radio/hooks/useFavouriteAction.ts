import { useStore } from 'zustand';

import type { RowAction } from '../../../components/list/ListRow';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { selectIsFavourite } from '../../../services/radio/RadioService';
import type { Station } from '../../../services/radio/Station';

/** The command behind a station's star. */
export function useFavouriteAction(station: Station): RowAction & { isFavourite: boolean } {
  const { radio } = useServices();
  const { translate } = useTranslator();
  const isFavourite = useStore(radio.store, (state) => selectIsFavourite(state, station.id));
  const labelKey = isFavourite ? 'radio.removeFavourite' : 'radio.addFavourite';
  return {
    isFavourite,
    name: 'favourite',
    label: translate(labelKey, { name: station.name }),
    icon: isFavourite ? 'star' : 'star-outline',
    onPress: () => void radio.toggleFavourite(station),
  };
}
