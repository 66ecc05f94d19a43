// Runs every action, the webhook, the sweep and the triggers against adapters whose errors quote
// their request. It is a process of its own so that logs.test.ts sees all that the server prints.
import { DAY } from '@footlight/domain';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LOOPBACK } from '../../dev/addresses';
import { sampleCalls } from '../../dev/sample/calls';
import { buildSample } from '../../dev/sample/sample';
import { connectToEmulators } from '../../dev/stack/emulatorApp';
import { createFunctions } from '../../server/src/createFunctions';
import { createDocumentTrigger } from '../../server/src/functions/createDocumentTrigger';
import { callAction, getRefusal } from './callFunction';
import { testStack } from './testStack';
import { newWorld } from './world';

const secret = process.argv[2];

const ERROR_FACTORIES = [
  (text) => new Error(text, { cause: new Error(text) }),
  (text) => new Error(`Rejected\n    at ${text} 18:00:00`),
  (text) => Object.assign(new Error('Rejected'), { name: text, code: text, response: text }),
  (text) => ({ code: { request: text }, stack: [text] }),
  (text) => text,
];
let failureCount = 0;

async function failQuoting(...request) {
  const createError = ERROR_FACTORIES[failureCount++ % ERROR_FACTORIES.length];
  throw createError(`${secret} ${JSON.stringify(request)}`);
}

async function postToWebhook(webhook) {
  const keepRawBody = (request, _response, rawBody) => Object.assign(request, { rawBody });
  const server = express()
    .use(express.text({ verify: keepRawBody }), webhook)
    .listen(0, LOOPBACK);
  await once(server, 'listening');
  await fetch(`http://${LOOPBACK}:${server.address().port}`, { method: 'POST', body: secret });
  server.close().closeAllConnections();
}

async function main() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const world = newWorld({ projectId });
  const failingAdapter = new Proxy({}, { get: () => failQuoting });
  const functions = createFunctions({
    app: connectToEmulators(testStack, projectId),
    settings: world.settings,
    clock: world,
    ports: Object.fromEntries(Object.keys(world.standIns).map((port) => [port, failingAdapter])),
  });
  const sample = await buildSample(world);

  const notifications = world.db.collection('notifications');
  const [notification] = (await notifications.where('userId', '==', sample.ids.customer).get())
    .docs;
  const event = { params: { id: notification.id }, data: { after: notification } };
  const failingTrigger = createDocumentTrigger(world, 'failingTrigger', {
    collection: 'notifications',
    run: (_context, change) => failQuoting(change),
  });
  // The runtime logs whatever a trigger throws.
  for (const trigger of [functions.pushNotification, failingTrigger]) {
    await trigger.run(event).catch(console.error);
  }

  for (const { name, allowed, prepare } of sampleCalls(world, sample)) {
    await getRefusal(callAction(functions, name, await prepare(), { uid: sample.ids[allowed[0]] }));
  }
  await postToWebhook(functions.paymentWebhook);
  world.advance(4 * DAY);
  await functions.sweep.run();
}

void main();
