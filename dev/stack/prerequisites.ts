import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK, SERVICES, type Addresses } from '../addresses';

function javaVersion(): number {
  return Number(
    /version "(\d+)/.exec(
      spawnSync('java', ['-version'], { encoding: 'utf8' }).stderr ?? '',
    )?.[1] ?? 0,
  );
}

async function isFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK);
  return once(server, 'listening').then(
    () => once(server.close(), 'close').then(() => true),
    () => false,
  );
}

/** What keeps the stack from starting, a sentence each. */
export async function findObstacles(addresses: Addresses): Promise<string[]> {
  const obstacles: string[] = [];
  if (process.versions.node.localeCompare('20.19', 'en', { numeric: true }) < 0)
    obstacles.push('Node 20.19 or later is needed.');
  if (javaVersion() < 17)
    obstacles.push('Java 17 or later is missing. The Firestore emulator runs on it.');
  if (!which.sync('firebase', { nothrow: true })) {
    obstacles.push(
      'The Firebase CLI is missing: npm install -g firebase-tools@14 && firebase setup:emulators:firestore',
    );
  }
  for (const port of SERVICES.map(addresses.port)) {
    if (!(await isFree(port)))
      obstacles.push(`Port ${port} is in use. Set FOOTLIGHT_PORT to move all ports.`);
  }
  return obstacles;
}
