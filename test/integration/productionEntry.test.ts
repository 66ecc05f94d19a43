import { api, STANDALONE_ACTIONS } from '@footlight/domain';
import { build } from 'esbuild';
import { deleteApp, getApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addEvent } from '../../dev/world/events';
import { addVerified } from '../../dev/world/people';
import { holdTickets } from '../../dev/world/tickets';
import { prepareFunctionsBundle } from '../../scripts/functionsBundle';
import { toolingIn } from '../../scripts/toolingIn';
import { callAction, getRefusal } from '../support/callFunction';
import { startSmtpServer } from '../support/smtpServer';
import { takeSnapshot } from '../support/snapshot';
import { newWorld } from '../support/world';

const buildOptions = prepareFunctionsBundle('server/src/index.ts', '.local/functions-production');
const { metafile } = await build({ ...buildOptions, metafile: true });

const projectId = `demo-${randomUUID().slice(0, 13)}`;
// Creating a world also points firebase-admin, and so the bundle, at the emulators.
const world = newWorld({ projectId }).at(new Date());
const smtpServer = await startSmtpServer();
const { id: uid, email } = await addVerified(world, 'promoter');
const [paidTier, freeTier] = (
  await addEvent(world, {
    tiers: [
      { name: 'Paid', priceCents: 2500, quantity: 10 },
      { name: 'Free', priceCents: 0, quantity: 10 },
    ],
  })
).tiers;
const order = await holdTickets(world, uid, paidTier);

function loadBundle(environment = {}) {
  const variables = { FIREBASE_CONFIG: JSON.stringify({ projectId }), ...environment };
  for (const [name, value] of Object.entries(variables)) vi.stubEnv(name, value);
  const require = createRequire(import.meta.url);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    Reflect.deleteProperty(require.cache, buildOptions.outfile);
    await deleteApp(getApp());
  });
  return require(buildOptions.outfile);
}

const createOrderInput = ({ id: tierId, eventId, priceCents }) => ({
  requestKey: randomUUID(),
  eventId,
  tierId,
  priceCents,
  qty: 1,
});

test('the bundle holds nothing from dev/, test/ or bench/', () => {
  const sources = Object.keys(metafile.inputs);
  expect(sources).toContain('domain/src/api.ts');
  expect(toolingIn(sources)).toEqual([]);
});

test('it loads without settings, and exports the functions that the app calls', () => {
  expect(Object.keys(loadBundle())).toEqual(
    expect.arrayContaining([...Object.keys(api), ...STANDALONE_ACTIONS, 'sweep', 'paymentWebhook']),
  );
});

const returnUrl = 'footlight://earnings';

test.each([
  ['account.issueEmailCode', 'mailer', { email }],
  ['tickets.placeOrder', 'payments', createOrderInput(paidTier)],
  ['payments.createPayment', 'payments', { kind: 'order', id: order.id, returnUrl }],
  ['payments.startPayoutLink', 'payouts', { returnUrl }],
  ['payments.confirmPayoutLink', 'payouts', {}],
  ['account.setAvatar', 'media', { key: `public/${uid}/a.jpg` }],
  ['account.delete', 'media', {}],
])('%s names the missing %s adapter and changes nothing', async (actionPath, port, input) => {
  const readState = async () =>
    (await takeSnapshot(world)).filter((line) => !line.startsWith('quotaCounters/'));
  const initialState = await readState();
  const refusal = await getRefusal(callAction(loadBundle(), actionPath, input, { uid }));
  expect(refusal).toMatchObject({ reason: 'notSetUp', details: { port } });
  expect(await readState()).toEqual(initialState);
});

test('a free ticket needs no adapter', async () => {
  const input = createOrderInput(freeTier);
  const placed = await callAction(loadBundle(), 'tickets.placeOrder', input, { uid });
  expect(placed).toMatchObject({ state: 'paid' });
});

test('with the SMTP settings, a mailed code signs in', async () => {
  const functions = loadBundle({
    FOOTLIGHT_SMTP_URL: smtpServer.url,
    FOOTLIGHT_MAIL_FROM: 'hello@footlight.test',
  });
  await callAction(functions, 'account.issueEmailCode', { email });
  const [{ subject }] = await smtpServer.listMailsTo(email);
  const code = subject.replace(/\D/g, '');
  expect(await callAction(functions, 'account.verifyEmailCode', { email, code })).toEqual({
    token: expect.any(String),
  });
});
