import express from 'express';
import { createProxyServer } from 'httpxy';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { LOOPBACK, type Addresses } from '../addresses';
import type { Running } from './child';
import { listenHost } from './emulators';
import { parseListenTargets, type ListenTarget } from './listenTargets';

/** The app's connection to the Firestore emulator. Awaits `onListen` for each target that a client adds. */
export async function startFirestoreProxy(
  addresses: Addresses,
  onListen?: (emulatorUrl: string, target: ListenTarget) => Promise<void>,
): Promise<Running> {
  const emulatorUrl = `http://${LOOPBACK}:${addresses.port('firestore')}`;
  const proxy = createProxyServer({ target: emulatorUrl });
  const server = express()
    .use(express.text({ type: '*/*', limit: '10mb' }), async (request, response) => {
      const body = (request.body as string | undefined) ?? '';
      const targets = parseListenTargets(request.url, body);
      await Promise.all(targets.map((target) => onListen?.(emulatorUrl, target)));
      await proxy
        .web(request, response, { buffer: Readable.from([body]) })
        .catch(() => response.destroy());
    })
    .listen(addresses.port('firestoreProxy'), listenHost(addresses));
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return { stop: async () => server.close().closeAllConnections() };
}
