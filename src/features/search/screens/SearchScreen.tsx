import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { BackButton } from '../../../components/ScreenHeader';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../components/useTranslator';
import { createStyles } from '../../../theme/createStyles';
import { PermissionEmptyState } from '../../library/components/PermissionEmptyState';
import { SearchResultList } from '../components/SearchResultList';
import { useLibrarySearch } from '../hooks/useLibrarySearch';

const MAX_QUERY_LENGTH = 200;

function SearchContent({ query }: { query: string }): ReactNode {
  const { translate } = useTranslator();
  const isGranted = useStore(
    useServices().library.store,
    (state) => state.permission === 'granted',
  );
  const results = useLibrarySearch(query);

  if (!isGranted) {
    return (
      <ScrollContent>
        <PermissionEmptyState />
      </ScrollContent>
    );
  }
  if (query !== '' && !results) return <SkeletonRows />;
  if (query === '' || !results?.query) {
    return (
      <ScrollContent>
        <EmptyState
          icon="search-outline"
          title={translate('search.promptTitle')}
          message={translate('search.promptMessage')}
        />
      </ScrollContent>
    );
  }
  if (results.tracks.length + results.directories.length + results.playlists.length > 0) {
    return <SearchResultList results={results} />;
  }
  return (
    <ScrollContent>
      <EmptyState
        icon="search-outline"
        title={translate('search.noResultsTitle')}
        message={translate('search.noResultsMessage', { query: results.query })}
      />
    </ScrollContent>
  );
}

export function SearchScreen(): ReactNode {
  const styles = useStyles();
  const { translate } = useTranslator();
  const [query, setQuery] = useState('');
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.field}>
          <TextField
            isSearch
            autoFocus
            label={translate('search.fieldLabel')}
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      </View>
      <SearchContent query={query.trim()} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.gutter,
  },
  field: { flex: 1 },
}));
