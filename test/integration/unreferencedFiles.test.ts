import { DAY, detailsOfEvent, HOUR, mediaKeySchema, MINUTE } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addAct } from '../../dev/world/acts';
import { addEvent } from '../../dev/world/events';
import { addPerson, addVerified } from '../../dev/world/people';
import { addFile, addSubmission, plainPhoto } from '../../dev/world/verifications';
import { ACTIONS, listFields } from '../support/actionFields';
import { newWorld } from '../support/world';

// The vault stamps uploads with the real time.
const createWorld = () => newWorld().at(new Date());

async function sweepAfter(world, milliseconds) {
  world.advance(milliseconds);
  await world.sweep();
  return (await world.standIns.media.keys()).sort();
}

async function storeFile(world, directory, name = randomUUID()) {
  const key = `${directory}/${name}.jpg`;
  await world.standIns.media.put(key, await plainPhoto());
  return key;
}

async function savePoster(world, event) {
  const posterKey = await addFile(world, event.promoterId, 'public');
  const details = JSON.parse(JSON.stringify({ ...detailsOfEvent(event), posterKey }));
  const input = { eventId: event.id, requestKey: randomUUID(), details };
  await world.call(event.promoterId, 'events', 'save', input);
  return posterKey;
}

test('the ID photos of a refused submission are kept for an hour, and gone within two', async () => {
  const world = createWorld();
  const { id } = await addPerson(world);
  const dob = `${world.now().getUTCFullYear() - 10}-01-01`;
  await expect(addSubmission(world, id, { dob })).rejects.toMatchObject({ reason: 'underAge' });
  expect(await sweepAfter(world, 59 * MINUTE)).toHaveLength(2);
  expect(await sweepAfter(world, HOUR)).toEqual([]);
});

test.each([
  ['public/sam', 1],
  ['chat/sam/talk', 7],
  ['chat/sam', 7],
  ['chat/sam/__reserved__', 7],
])(
  'an abandoned upload in %s is kept for %i days, and gone within twice that',
  async (directory, dayCount) => {
    const world = createWorld();
    const key = await storeFile(world, directory);
    expect(await sweepAfter(world, dayCount * DAY - HOUR)).toEqual([key]);
    expect(await sweepAfter(world, dayCount * DAY)).toEqual([]);
  },
);

test('a replaced poster is deleted', async () => {
  const world = createWorld();
  const event = await addEvent(world);
  await savePoster(world, event);
  const currentKey = await savePoster(world, event);
  expect(await sweepAfter(world, 2 * DAY)).toEqual([currentKey]);
});

test('a file that any action attached is kept', async () => {
  const mediaKeyPattern = listFields(mediaKeySchema)[0].node.pattern;
  const mediaFields = ACTIONS.flatMap(({ name, input }) =>
    listFields(input)
      .filter(({ node }) => node.pattern === mediaKeyPattern)
      .map(({ path }) => `${name} ${path}`),
  );
  expect(mediaFields, 'a new field needs a call below and a query in isFileReferenced').toEqual([
    'account.setAvatar key',
    'acts.addMedia key',
    'acts.addMedia thumbKey',
    'chat.send imageKey',
    'events.save details.posterKey',
    'support.ask imageKey',
    'support.reply imageKey',
    'verification.submit idImageKey',
    'verification.submit selfieKey',
  ]);

  const world = createWorld();
  const [sam, act, admin] = await Promise.all([
    addPerson(world),
    addAct(world),
    addVerified(world, 'admin'),
  ]);
  const createMessage = async (authorId, conversationId) => ({
    conversationId,
    key: randomUUID(),
    body: '',
    imageKey: await storeFile(world, `chat/${authorId}/${conversationId}`),
  });
  await world.call(sam.id, 'account', 'setAvatar', { key: await addFile(world, sam.id, 'public') });
  await world.call(act.id, 'acts', 'addMedia', {
    requestKey: randomUUID(),
    key: await addFile(world, act.id, 'public'),
    thumbKey: await addFile(world, act.id, 'public'),
  });
  const { conversationId } = await world.call(sam.id, 'chat', 'open', { actId: act.id });
  await world.call(sam.id, 'chat', 'send', await createMessage(sam.id, conversationId));
  await savePoster(world, await addEvent(world));
  const supportChatId = `support_${sam.id}`;
  await world.call(sam.id, 'support', 'ask', await createMessage(sam.id, supportChatId));
  await world.call(admin.id, 'support', 'reply', await createMessage(admin.id, supportChatId));
  await addSubmission(world, sam.id);

  expect(await sweepAfter(world, 8 * DAY)).toHaveLength(mediaFields.length);
});

test('a pass continues on the next run, past a file that cannot be deleted', async () => {
  const world = createWorld();
  const keys = await Promise.all(
    Array.from({ length: 120 }, (_, index) => storeFile(world, 'identity/sam', 1000 + index)),
  );
  const { media } = world.standIns;
  const deleteFile = media.delete.bind(media);
  media.delete = (key) => (key === keys[0] ? Promise.reject(new Error('Locked')) : deleteFile(key));
  expect(await sweepAfter(world, 2 * DAY)).toEqual([keys[0], ...keys.slice(100)]);
  expect(await sweepAfter(world, MINUTE)).toEqual([keys[0]]);
});
