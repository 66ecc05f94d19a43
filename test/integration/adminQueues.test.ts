import { after, HOUR, supportConversationId } from '@footlight/domain';
import { beforeEach, expect, test } from 'vitest';
import { askSupport } from '../../dev/world/chats';
import { markFailed } from '../../dev/world/payments';
import { addPerson, addVerified } from '../../dev/world/people';
import { addSubmission } from '../../dev/world/verifications';
import { openReviewItem } from '../../server/src/features/support/openReviewItem';
import { addGig, addPlayedGig } from '../support/money';
import { newWorld } from '../support/world';

const NO_CASES = { support: 0, verification: 0, disputes: 0, reports: 0, money: 0 };

let world;
let admin;
beforeEach(async () => {
  world = newWorld();
  admin = await addVerified(world, 'admin');
});

const countQueues = () => world.call(admin.id, 'admin', 'countQueues', {});

test('a count is not limited to a page', async () => {
  const batch = world.db.batch();
  for (let index = 0; index < 250; index++)
    openReviewItem(world, batch, {
      actId: `act-${index}`,
      stageName: 'Nova',
      cause: 'newStageName',
    });
  await batch.commit();
  expect(await countQueues()).toEqual({ ...NO_CASES, reports: 250 });
});

test('a support chat is counted until it is answered', async () => {
  const member = await addPerson(world);
  const conversationId = supportConversationId(member.id);
  await askSupport(world, member.id, 'Help');
  await world.call(admin.id, 'support', 'take', { conversationId });
  expect(await countQueues()).toEqual({ ...NO_CASES, support: 1 });

  await world.call(admin.id, 'support', 'reply', {
    conversationId,
    key: 'first-reply',
    body: 'Done',
  });
  expect(await countQueues()).toEqual(NO_CASES);
});

test('an ID check is counted until it is decided', async () => {
  const submissionId = await addSubmission(world, (await addPerson(world)).id);
  expect(await countQueues()).toEqual({ ...NO_CASES, verification: 1 });

  await world.call(admin.id, 'verification', 'approve', { submissionId });
  expect(await countQueues()).toEqual(NO_CASES);
});

test('a disputed booking is counted', async () => {
  const { customer, booking } = await addGig(world, { state: 'paid' });
  world.setNow(after(booking.endAt, HOUR));
  await world.call(customer.id, 'bookings', 'dispute', {
    bookingId: booking.id,
    reason: 'Nobody showed up.',
  });
  expect(await countQueues()).toEqual({ ...NO_CASES, disputes: 1 });
});

test('a payout is counted only once it has failed', async () => {
  const { payoutId } = await addPlayedGig(world);
  expect(await countQueues()).toEqual(NO_CASES);

  await markFailed(world, 'payouts', payoutId);
  expect(await countQueues()).toEqual({ ...NO_CASES, money: 1 });
});
