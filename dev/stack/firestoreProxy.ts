import express from 'express';
import { createProxyServer } from 'httpxy';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { LOOPBACK, type Addresses } from '../addresses';
import type { Running } from './child';
import { listenHost } from './emulators';
import { parseListenTargets, type ListenTarget } from './listenTargets';
import { terminateAbandonedSessions } from './terminateSessions';

/** The app's connection to the Firestore emulator. Calls `onListen` for each target that a client adds. */
export async function startFirestoreProxy(
  addresses: Addresses,
  onListen?: (target: ListenTarget) => void,
): Promise<Running> {
  const emulatorUrl = `http://${LOOPBACK}:${addresses.port('firestore')}`;
  const proxy = createProxyServer({ target: emulatorUrl });
  const server = express()
    .use(terminateAbandonedSessions(emulatorUrl))
    .use(express.text({ type: '*/*', limit: '10mb' }), async (request, response) => {
      const body = (request.body as string | undefined) ?? '';
      for (const target of parseListenTargets(request.url, body)) onListen?.(target);
      await proxy
        .web(request, response, { buffer: Readable.from([body]) })
        .catch(() => response.destroy());
    })
    .listen(addresses.port('firestoreProxy'), listenHost(addresses));
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return { stop: async () => server.close().closeAllConnections() };
}
