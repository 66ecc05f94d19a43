import express from 'express';
import { fromRoot } from '../../scripts/root';
import type { Addresses } from '../addresses';

export function serveExportedApp(addresses: Addresses): void {
  const root = fromRoot('dev/app/dist');
  express()
    .get('/ready', (_request, response) => void response.sendStatus(200))
    .use(express.static(root), (_request, response) => response.sendFile('index.html', { root }))
    .listen(addresses.port('app'), addresses.host);
}
