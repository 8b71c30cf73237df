import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { getVolumeName } from '../../../services/library/getVolumeName';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';

/** The root of a volume goes by the volume's name. */
export function useDirectoryName(directory: DirectorySummary): string {
  const { translate } = useTranslator();
  return useStore(
    useServices().library.store,
    (state) => directory.name || getVolumeName(directory.volumeId, state.volumes, translate),
  );
}
