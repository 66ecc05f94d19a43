import express from 'express';
import { startBackend } from '../../dev/stack/backend';
import { runUntilStopped } from '../../dev/stack/lifetime';
import { fromRoot } from '../../scripts/root';
import { testStack } from './testStack';

const root = fromRoot('dev/app/dist');

runUntilStopped(async (lifetime) => {
  await startBackend(lifetime, testStack, process.env.FOOTLIGHT_TEST_DATA);
  express()
    .get('/ready', (_request, response) => response.sendStatus(200))
    .use(express.static(root), (_request, response) => response.sendFile('index.html', { root }))
    .listen(testStack.port('app'), testStack.host, () => console.log('The test stack is ready.'));
});
