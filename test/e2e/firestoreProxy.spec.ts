import { buildSync } from 'esbuild';
import { setTimeout } from 'node:timers/promises';
import { PROJECT_ID } from '../../dev/addresses';
import { keepToLoopback } from '../../dev/stack/chromium';
import { expect, test } from '../support/browser';
import { testStack } from '../support/testStack';

// Without a refresh, one listener in a few hundred misses its write.
const LISTENER_COUNT = 400;

const CLIENT_SOURCE = `
  import { initializeApp } from 'firebase/app';
  import { collection, connectFirestoreEmulator, getFirestore, onSnapshot } from 'firebase/firestore';

  const db = getFirestore(initializeApp({ projectId: '${PROJECT_ID}' }));
  connectFirestoreEmulator(db, '${testStack.host}', ${testStack.port('firestoreProxy')}, { mockUserToken: 'owner' });
  window.receivedCount = 0;
  window.waitForDocument = (path) => {
    const unsubscribe = onSnapshot(collection(db, path), ({ empty }) => {
      if (empty) return;
      unsubscribe();
      window.receivedCount++;
    });
  };
`;

test('a listener receives a write that commits while it is being registered', async ({
  world,
  page,
}) => {
  const stdin = { contents: CLIENT_SOURCE, resolveDir: __dirname };
  const [bundle] = buildSync({ stdin, bundle: true, write: false }).outputFiles;
  await keepToLoopback(page.context());
  await page.goto('/ready');
  await page.addScriptTag({ content: bundle.text });

  for (let index = 0; index < LISTENER_COUNT; index++) {
    const path = `listenerTests/${crypto.randomUUID()}/writes`;
    await page.evaluate(`waitForDocument('${path}')`);
    await setTimeout(index % 10);
    await world.db.collection(path).add({ index });
  }
  await expect.poll(() => page.evaluate('receivedCount')).toBe(LISTENER_COUNT);
});
