import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on a free loopback port. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest);
  const responseClosures = [];
  server.on('request', (_request, response) => responseClosures.push(once(response, 'close')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    waitForRequest: () => once(server, 'request'),
    /** Resolves to the number of responses, once each has ended or lost its client. */
    waitUntilResponsesClose: async () => (await Promise.all(responseClosures)).length,
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** Writes `chunk` repeatedly until the client disconnects. */
export function writeEndlessBody(response, chunk) {
  const fillBuffer = () => {
    while (!response.destroyed && response.write(chunk));
  };
  response.on('drain', fillBuffer);
  fillBuffer();
}
