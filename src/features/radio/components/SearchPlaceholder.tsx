import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useTranslator } from '../../../components/useTranslator';
import type { StationSearchState } from '../../../services/radio/createStationSearch';
import { getGenreName } from '../getGenreName';
import { GenreTiles } from './GenreTiles';
import { GutterView } from './GutterView';
import { ListHeading } from './ListHeading';

/** What the Search tab shows in place of rows: genres, a skeleton, an error or "no results". */
export function SearchPlaceholder({ state }: { state: StationSearchState }): ReactNode {
  const { stations, tag, tags, directoryStatus } = state;
  const { isLoading, isOutdated, error } = directoryStatus;
  const { search } = useServices().radio;
  const { translate } = useTranslator();

  // With an old copy to search, the error shows as a banner.
  if (error && !isOutdated) {
    const isTimeout = error === 'timeout';
    return (
      <GutterView>
        <EmptyState
          isError
          icon="cloud-offline-outline"
          title={translate(isTimeout ? 'playback.stationUnreachable' : 'radio.loadFailedTitle')}
          message={translate(isTimeout ? 'radio.timeoutMessage' : 'radio.loadFailedMessage')}
          action={{
            label: translate('common.retry'),
            icon: 'refresh',
            onPress: search.refreshDirectory,
          }}
        />
      </GutterView>
    );
  }
  if (!stations && tags.length > 0) {
    return (
      <>
        <ListHeading text={translate('radio.browseGenres')} />
        <GenreTiles tags={tags} onSelect={search.setTag} />
      </>
    );
  }
  if (isLoading) return <SkeletonRows />;
  if (!stations) return null;
  return (
    <GutterView>
      <EmptyState
        icon="search-outline"
        title={translate('radio.noResultsTitle')}
        message={
          tag
            ? translate('radio.noResultsInGenre', { genre: getGenreName(tag, translate) })
            : translate('radio.noResultsMessage')
        }
        action={
          tag
            ? { label: translate('radio.searchAllGenres'), onPress: () => search.setTag(null) }
            : undefined
        }
      />
    </GutterView>
  );
}
