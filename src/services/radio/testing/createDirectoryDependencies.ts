import { createFakeFileStore } from '../../../../dev/fakes/createFakeFileStore';
import { createFakeHttpClient } from '../../../../dev/fakes/createFakeHttpClient';
import { createFakeNetworkMonitor } from '../../../../dev/fakes/createFakeNetworkMonitor';
import { createFakeScheduler } from '../../../../dev/fakes/createFakeScheduler';
import { formatIcecastDocument, formatIcecastEntry } from '../../../../dev/generateIcecastXml';

export function createDirectoryDependencies() {
  const scheduler = createFakeScheduler();
  return {
    scheduler,
    fileStore: createFakeFileStore(scheduler),
    httpClient: createFakeHttpClient(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}

export function formatJazzEntry(name) {
  const url = `http://example.test/${encodeURIComponent(name)}`;
  return formatIcecastEntry({ server_name: name, listen_url: url, genre: 'jazz' });
}

export const formatJazzDirectory = (...names) => formatIcecastDocument(names.map(formatJazzEntry));
