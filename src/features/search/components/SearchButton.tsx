import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useTranslator } from '../../../components/useTranslator';
import { useActiveTab } from '../../navigation/hooks/useActiveTab';
import { openSearch } from '../../navigation/routes';

export function SearchButton(): ReactNode {
  const { translate } = useTranslator();
  const activeTab = useActiveTab();
  return (
    <IconButton
      icon="search-outline"
      label={translate('search.title')}
      onPress={() => openSearch(activeTab)}
    />
  );
}
