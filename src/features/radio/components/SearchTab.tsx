import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { ListHandle } from '../../../components/list/ListProps';
import { VirtualList } from '../../../components/list/VirtualList';
import { useServices } from '../../../components/ServicesContext';
import { TextField } from '../../../components/TextField';
import { useDismissAction } from '../../../components/useDismissAction';
import { useTranslator } from '../../../components/useTranslator';
import type { Station } from '../../../services/radio/Station';
import { useTheme } from '../../../theme/useTheme';
import { createRadioSource } from '../radioTabLabels';
import { DirectoryStatusView } from './DirectoryStatusView';
import { GenreChips } from './GenreChips';
import { GutterView } from './GutterView';
import { ListHeading } from './ListHeading';
import { SearchPlaceholder } from './SearchPlaceholder';
import { getStationKey, StationRow } from './StationRow';

const NO_STATIONS: Station[] = [];

/** `controls` scroll with the content. */
export function SearchTab({ controls }: { controls?: ReactNode }): ReactNode {
  const { playback, radio } = useServices();
  const { search } = radio;
  const { translate } = useTranslator();
  const { isLargeText } = useTheme();
  const state = useStore(search.store);
  const { query, tag, tags, stations, directoryStatus } = state;
  const listRef = useRef<ListHandle>(null);

  useFocusEffect(useCallback(() => void search.loadDirectory(), [search]));
  useEffect(() => listRef.current?.scrollToTop(), [tag]);
  useDismissAction(() => search.setTag(null), useIsFocused() && tag !== null);

  const playStation = useCallback(
    (station: Station) => {
      Keyboard.dismiss();
      playback.playStations([station], 0, createRadioSource('search'));
    },
    [playback],
  );
  const renderItem = useCallback(
    (station: Station) => <StationRow station={station} onPress={playStation} />,
    [playStation],
  );

  const header = (
    <>
      <GutterView>
        {controls}
        <TextField
          isSearch
          label={translate('radio.searchStations')}
          placeholder={translate(isLargeText ? 'radio.searchTab' : 'radio.searchStations')}
          value={query}
          onChangeText={search.setQuery}
        />
      </GutterView>
      {stations && tags.length > 0 && (
        <GenreChips tags={tags} selectedTag={tag} onSelect={search.setTag} />
      )}
      <DirectoryStatusView status={directoryStatus} onRefresh={search.refreshDirectory} />
      {stations && stations.length > 0 && (
        <ListHeading text={translate('radio.stationCount', { count: stations.length })} />
      )}
    </>
  );
  return (
    <VirtualList
      ref={listRef}
      items={stations ?? NO_STATIONS}
      getItemKey={getStationKey}
      renderItem={renderItem}
      header={header}
      empty={<SearchPlaceholder state={state} />}
    />
  );
}
