import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 15_000;
/** One frame of silence: MPEG-1 layer III, 128 kbit/s, 44.1 kHz. */
const MP3_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0x00]), Buffer.alloc(413)]);
const MP3_FRAME_DURATION_MS = 26;

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Has no <directory> element, so the server announces itself nowhere. */
function formatConfiguration(port, sourcePassword) {
  // Icecast refuses to run as root.
  const changeOwner = '<changeowner><user>nobody</user><group>nogroup</group></changeowner>';
  return `<icecast>
    <hostname>${HOST}</hostname>
    <listen-socket><bind-address>${HOST}</bind-address><port>${port}</port></listen-socket>
    <authentication><source-password>${sourcePassword}</source-password></authentication>
    <paths>
      <webroot>/usr/share/icecast2/web</webroot>
      <adminroot>/usr/share/icecast2/admin</adminroot>
    </paths>
    <logging><errorlog>-</errorlog><accesslog>-</accesslog></logging>
    <security>${process.getuid() === 0 ? changeOwner : ''}</security>
  </icecast>`;
}

/** Starts Debian's icecast2 on loopback, with a source that streams silence to `mountPath`. */
export async function startIcecastServer(mountPath) {
  const port = await findFreePort();
  const sourcePassword = randomUUID();
  const configurationDirectory = mkdtempSync(join(tmpdir(), 'foldtone-icecast-'));
  const configurationPath = join(configurationDirectory, 'icecast.xml');
  writeFileSync(configurationPath, formatConfiguration(port, sourcePassword));

  const child = spawn('icecast2', ['-c', configurationPath], { stdio: 'pipe' });
  const exit = new Promise((resolve) => child.on('close', resolve));
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  child.on('error', (error) => (log += `${error.message}; install the icecast2 package`));
  let source;
  let frameTimer;

  async function stopServer() {
    clearInterval(frameTimer);
    source?.destroy();
    child.kill();
    await exit;
    rmSync(configurationDirectory, { recursive: true });
  }

  async function waitUntilServed(path) {
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    while (Date.now() < deadlineMs && child.exitCode === null) {
      const response = await fetch(`http://${HOST}:${port}${path}`).catch(() => undefined);
      await response?.body.cancel();
      if (response?.ok) return;
      await waitForDelay(50);
    }
    await stopServer();
    throw new Error(`icecast2 did not serve path=${path}: ${log}`);
  }

  await waitUntilServed('/status.xsl');
  const credentials = Buffer.from(`source:${sourcePassword}`).toString('base64');
  source = connect(port, HOST).resume();
  source.write(
    `PUT ${mountPath} HTTP/1.1\r\nAuthorization: Basic ${credentials}\r\n` +
      'Content-Type: audio/mpeg\r\nIce-Public: 0\r\n\r\n',
  );
  frameTimer = setInterval(() => source.write(MP3_FRAME), MP3_FRAME_DURATION_MS);
  await waitUntilServed(mountPath);
  return { origin: `http://${HOST}:${port}`, stopServer };
}
