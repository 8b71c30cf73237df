import { useServices } from '../../../components/ServicesContext';

/** Returns a command that rescans and reports the outcome, since a scan often changes nothing. */
export function useRescan(): () => Promise<void> {
  const { library, notices } = useServices();
  return async () => {
    if (library.store.getState().permission !== 'granted') return library.requestPermission();
    await library.rescanLibrary();
    const { scan, catalog } = library.store.getState();
    notices.showNotice(
      scan.error
        ? { messageKey: 'directories.scanIncomplete', isError: true }
        : { messageKey: 'directories.scanFinished', params: { count: catalog.getTrackCount() } },
    );
  };
}
