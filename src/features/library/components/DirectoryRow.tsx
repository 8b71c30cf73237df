import { memo, type ReactNode } from 'react';

import { ListRow } from '../../../components/list/ListRow';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { useDirectoryName } from '../hooks/useDirectoryName';
import { DirectoryArtwork } from './DirectoryArtwork';

interface DirectoryRowProps {
  directory: DirectorySummary;
  onPress: (directoryId: string) => void;
  onOpenOptions?: (directory: DirectorySummary) => void;
}

export const DirectoryRow = memo(function DirectoryRow(props: DirectoryRowProps): ReactNode {
  const { directory, onPress, onOpenOptions } = props;
  const { translate } = useTranslator();
  const name = useDirectoryName(directory);
  const counts = joinDetails(
    directory.directoryCount > 0 &&
      translate('common.directoryCount', { count: directory.directoryCount }),
    translate('common.trackCount', { count: directory.trackCount }),
  );
  return (
    <ListRow
      title={name}
      subtitle={counts}
      accessibilityHint={translate('directories.rowHint')}
      leading={<DirectoryArtwork directory={directory} />}
      onPress={() => onPress(directory.id)}
      onOpenOptions={onOpenOptions && (() => onOpenOptions(directory))}
    />
  );
});
