import express from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { createProxyServer } from 'httpxy';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { LOOPBACK, type Addresses } from '../addresses';
import type { Running } from './child';
import { listenHost } from './emulators';
import { parseListenTargets, type ListenTarget } from './listenTargets';
import { refreshListeners } from './refreshListeners';
import { terminateAbandonedSessions } from './terminateSessions';

// Longer than the emulator takes to register a listener on a busy machine.
const REFRESH_DELAY_MS = 2000;

async function scheduleRefresh(db: Firestore, target: ListenTarget): Promise<void> {
  const listenTimeMs = Date.now();
  await setTimeout(REFRESH_DELAY_MS, undefined, { ref: false });
  await refreshListeners(db, target, listenTimeMs).catch((error: unknown) =>
    console.warn(`Refreshing a listener failed: ${String(error)}`),
  );
}

/**
 * The app's connection to the Firestore emulator. The emulator never sends a listener a write that
 * commits while that listener is being registered, so the proxy refreshes each new listener once.
 */
export async function startFirestoreProxy(addresses: Addresses, db: Firestore): Promise<Running> {
  const emulatorUrl = `http://${LOOPBACK}:${addresses.port('firestore')}`;
  const proxy = createProxyServer({ target: emulatorUrl });
  const server = express()
    .use(terminateAbandonedSessions(emulatorUrl))
    .use(express.text({ type: '*/*', limit: '10mb' }), async (request, response) => {
      const body = (request.body as string | undefined) ?? '';
      for (const target of parseListenTargets(request.url, body)) void scheduleRefresh(db, target);
      await proxy
        .web(request, response, { buffer: Readable.from([body]) })
        .catch(() => response.destroy());
    })
    .listen(addresses.port('firestoreProxy'), listenHost(addresses));
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return { stop: async () => server.close().closeAllConnections() };
}
