import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll } from 'vitest';
import { testStack } from './testStack';
import { newWorld } from './world';

/** A world to fill as the server, and `as(uid)` to reach it through the rules; `as(null)` is signed out. */
export async function newRulesWorld() {
  setLogLevel('silent');
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const rules = readFileSync('server/firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules, host: testStack.host, port: testStack.port('firestore') },
  });
  afterAll(() => environment.cleanup());
  const as = (uid) =>
    (uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext()
    ).firestore();
  return { world: newWorld({ projectId }), as };
}
