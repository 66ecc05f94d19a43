import cors from 'cors';
import express, { type Router } from 'express';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fromRoot } from '../../scripts/root';
import type { Running } from '../stack/child';
import { listenHost } from '../stack/emulators';
import { createStandIns, type StandIns } from './index';
import { identityProviderRoutes } from './logins/identityProvider';
import { loginRoutes } from './logins/routes';
import { mailRoutes } from './mail/routes';
import { mediaRoutes } from './media/routes';
import { moneyRoutes } from './money/routes';
import { pushRoutes } from './push/routes';
import type { Site } from './site';

type Methods = Record<string, Record<string, (...args: unknown[]) => Promise<unknown>>>;

function portRoutes({ standIns }: Site): Router {
  return express
    .Router()
    .post(
      '/ports/:name/:method',
      express.json({ limit: '150mb' }),
      async ({ params, body }, response) => {
        try {
          const standIn = (standIns as unknown as Methods)[params.name];
          const method = standIn?.[params.method];
          if (!method) throw new Error(`${params.name} has no ${params.method}`);
          response.json({ result: await method.apply(standIn, body as unknown[]) });
        } catch (error) {
          response.status(502).type('text').send(String(error));
        }
      },
    );
}

export async function startStandInServer({
  dataDirectory,
  ...options
}: Omit<Site, 'standIns'> & { dataDirectory?: string }): Promise<Running & { standIns: StandIns }> {
  const { addresses } = options;
  const directory = dataDirectory ?? fromRoot('.local', `scratch-${addresses.port('app')}`);
  if (!dataDirectory) rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });

  const standIns = createStandIns(addresses.url('standIns'), `${directory}/media`);
  const saved = Object.entries<{ state: object }>({ ...standIns }).map(([name, { state }]) => ({
    state,
    file: `${directory}/${name}.json`,
  }));
  for (const { state, file } of saved) {
    if (existsSync(file)) Object.assign(state, JSON.parse(readFileSync(file, 'utf8')));
  }

  const site = { ...options, standIns };
  const routes = [
    loginRoutes,
    identityProviderRoutes,
    mailRoutes,
    mediaRoutes,
    moneyRoutes,
    pushRoutes,
  ].map((create) => create(site));
  const server = express()
    .use(portRoutes(site), cors(), ...routes)
    .listen(addresses.port('standIns'), listenHost(addresses));
  // Callers close idle connections first, so none is reused just as it is dropped.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    standIns,
    async stop() {
      server.close().closeAllConnections();
      for (const { state, file } of saved) writeFileSync(file, JSON.stringify(state));
    },
  };
}
