export function createTestStation(name, fields = {}) {
  const streamUrl = `http://example.test/${encodeURIComponent(name)}`;
  return { id: streamUrl, source: 'directory', name, streamUrl, tags: [], ...fields };
}

export const getNames = (stations) => stations.map((station) => station.name);
