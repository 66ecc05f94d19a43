import { idSchema, mediaKey, mediaKeySchema, supportConversationId } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sampleCalls } from '../../dev/sample/calls';
import { buildSample, storePhoto } from '../../dev/sample/sample';
import { plainPhoto } from '../../dev/world/verifications';
import { ACTIONS, listFields } from '../support/actionFields';
import { outcomeOf } from '../support/outcome';
import { takeSnapshot } from '../support/snapshot';
import { newWorld } from '../support/world';

// Two unrelated groups of people make the same calls in one database. Before each call, each id and
// media key in its schema is replaced in turn by the other group's, and the call must be refused.
const world = newWorld();
const [own, other] = await Promise.all([buildSample(world), buildSample(world)]);

/** Anyone may name these, so there is no foreign value. */
const PUBLIC_FIELDS = [
  'bookings.request serviceId',
  'chat.open actId',
  'discover.search after.3',
  'events.invite actId',
];

/** Outcomes other than `notAllowed` or `notFound`. With `done`, the call must return and change nothing. */
const OTHER_OUTCOMES = {
  'tickets.viewOffer ticketId': 'done',
  'door.withdrawInvite token': 'done',
  'door.removeStaff userId': 'done',
  'door.previewInvite eventId': 'inviteGone',
  'door.previewInvite token': 'inviteGone',
  'door.join eventId': 'inviteGone',
  'door.join token': 'inviteGone',
  'door.admit ticketId': 'done',
  'events.removeTier tierId': 'done',
  'events.withdrawInvitation actId': 'done',
};

async function storeChatPhoto(ownerId, conversationId) {
  const fileName = `${randomUUID()}.jpg`;
  const key = mediaKey({ audience: 'chat', ownerId, conversationId, fileName });
  await world.standIns.media.put(key, await plainPhoto());
  return key;
}

const supportChatId = supportConversationId(own.ids.customer);

/** Foreign values for the optional fields that the sample calls leave out. */
const OPTIONAL_FIELDS = {
  'acts.addMedia thumbKey': () => storePhoto(world, other.ids.entertainer, 'public'),
  'bookings.request eventId': () => other.event.id,
  'chat.send imageKey': () => storeChatPhoto(own.ids.entertainer, own.conversationId),
  'events.save details.posterKey': () => storePhoto(world, other.ids.promoter, 'public'),
  'events.saveTier tierId': () => other.tier.id,
  'sales.exportOrders cursor': () => other.order.id,
  'support.ask bookingId': () => other.bookings.paid.id,
  'support.ask imageKey': () => storeChatPhoto(own.ids.admin, supportChatId),
  'support.reply imageKey': () => storeChatPhoto(own.ids.customer, supportChatId),
};

const [ID_PATTERN, MEDIA_KEY_PATTERN] = [idSchema, mediaKeySchema].map(
  (schema) => listFields(schema)[0].node.pattern,
);

function listReferencePaths({ name, allowed }) {
  // An admin's work is other people's records, but not their files.
  const patterns = allowed[0] === 'admin' ? [MEDIA_KEY_PATTERN] : [MEDIA_KEY_PATTERN, ID_PATTERN];
  return listFields(ACTIONS.find((action) => action.name === name).input)
    .filter(({ node }) => patterns.includes(node.pattern))
    .map(({ path }) => path)
    .filter((path) => !path.endsWith('cityId') && !PUBLIC_FIELDS.includes(`${name} ${path}`));
}

const getAtPath = (input, segments) => segments.reduce((value, name) => value?.[name], input);

function replaceAtPath(input, segments, value) {
  const copy = structuredClone(input);
  getAtPath(copy, segments.slice(0, -1))[segments.at(-1)] = value;
  return copy;
}

async function expectNoEffect(send) {
  const snapshot = await takeSnapshot(world);
  expect([undefined, null, { outcome: 'otherEvent', ticket: null }]).toContainEqual(await send());
  expect(await takeSnapshot(world)).toEqual(snapshot);
}

const otherCalls = sampleCalls(world, other);

describe.each(sampleCalls(world, own).map((call, index) => [call.name, call, otherCalls[index]]))(
  '%s',
  (name, ownCall, otherCall) => {
    const sendAs = ({ ids }, input) => ownCall.send(world, ids[ownCall.allowed[0]] ?? null, input);
    let inputs;
    const getInputs = async () => (inputs ??= [await ownCall.prepare(), await otherCall.prepare()]);

    test.each(listReferencePaths(ownCall))("is refused with another person's %s", async (path) => {
      const [ownInput, otherInput] = await getInputs();
      const [field, segments] = [`${name} ${path}`, path.split('.')];
      const foreignValue = getAtPath(otherInput, segments) ?? (await OPTIONAL_FIELDS[field]?.());
      expect(foreignValue, `OPTIONAL_FIELDS needs '${field}'`).toBeTruthy();
      const send = () => sendAs(own, replaceAtPath(ownInput, segments, foreignValue));

      const expected = OTHER_OUTCOMES[field] ?? /^(notAllowed|notFound)$/;
      if (expected === 'done') await expectNoEffect(send);
      else expect(await outcomeOf(send())).toMatch(expected);
    });

    test("succeeds with each caller's own input", async () => {
      const [ownInput, otherInput] = await getInputs();
      expect(await outcomeOf(sendAs(own, ownInput))).toBe('done');
      expect(await outcomeOf(sendAs(other, otherInput))).toBe('done');
    });
  },
);
