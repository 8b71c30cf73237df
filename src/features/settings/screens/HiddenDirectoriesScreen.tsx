import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { MenuRow } from '../../../components/MenuRow';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useServices } from '../../../components/ServicesContext';
import { useSetting } from '../../../components/useSetting';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import { getVolumeName } from '../../../services/library/getVolumeName';
import { getBaseName, getParentPath, parseLibraryId } from '../../../services/library/libraryIds';

export function HiddenDirectoriesScreen(): ReactNode {
  const { library } = useServices();
  const { translate } = useTranslator();
  const volumes = useStore(library.store, (state) => state.volumes);
  const directoryIds = useSetting('hiddenDirectoryIds');

  function renderRow(directoryId: string): ReactNode {
    const { volumeId, relativePath } = parseLibraryId(directoryId);
    const name = getBaseName(directoryId);
    return (
      <MenuRow
        key={directoryId}
        label={name}
        icon="folder-outline"
        description={joinDetails(
          getVolumeName(volumeId, volumes, translate),
          getParentPath(relativePath),
        )}
        trailing={
          <IconButton
            variant="tonal"
            icon="eye-outline"
            label={translate('settings.showDirectory', { name })}
            onPress={() => library.setDirectoryHidden(directoryId, false)}
          />
        }
      />
    );
  }

  return (
    <ScrollScreen title={translate('settings.hiddenDirectories')} hasBackButton>
      {directoryIds.length > 0 ? (
        <Section footnote={translate('settings.hiddenFootnote')}>
          {directoryIds.map(renderRow)}
        </Section>
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title={translate('settings.noHiddenTitle')}
          message={translate('settings.noHiddenMessage')}
        />
      )}
    </ScrollScreen>
  );
}
