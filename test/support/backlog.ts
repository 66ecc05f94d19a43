import { after, DAY, HOUR, MINUTE } from '@footlight/domain';
import { buildSample, storePhoto } from '../../dev/sample/sample';
import { addEvent } from '../../dev/world/events';
import { finishAtProvider, startPayment } from '../../dev/world/payments';
import { addPerson } from '../../dev/world/people';
import { buyTickets, holdTickets } from '../../dev/world/tickets';
import { consumeQuota } from '../../server/src/core/quota';

async function addExpiredRecords(world, { ids }) {
  await world.call(null, 'account', 'issueEmailCode', { email: 'someone@footlight.test' });
  await consumeQuota(world, { actionPath: 'chat.send', callerId: ids.customer, limit: 1 });
  await world.db
    .doc(`blockedDates/${ids.entertainer}_2027-01-01`)
    .set({ entertainerId: ids.entertainer, date: '2027-01-01', reason: null });
  await world.db
    .doc('notifications/old')
    .set({ userId: ids.customer, readAt: world.now(), createdAt: after(world.now(), -100 * DAY) });
  await world.db
    .doc('reports/old')
    .set({ status: 'closed', createdAt: after(world.now(), -400 * DAY) });
  world.standIns.media.state.uploadedAtMs[await storePhoto(world, ids.customer, 'identity')] = 0;
}

/** What each handler leaves behind if it stops right after its first commit. */
async function addInterruptedWork(world, { ids, reportId, submissionId }, sweepAt) {
  const leaver = await addPerson(world, { roles: [] });
  await world.db
    .doc(`accountClosures/${leaver.id}`)
    .set({ restorable: { roles: ['member'], verification: 'none' }, createdAt: world.now() });
  await world.db
    .doc(`reports/${reportId}`)
    .update({ status: 'closed', outcome: 'removed', isTakedownDue: true });
  await world.db
    .doc(`verificationSubmissions/${submissionId}`)
    .update({ status: 'rejected', needsFollowUp: true });
  const eventChanges = [
    { status: 'cancelled' },
    { venueName: 'The Yard', changedAt: after(sweepAt, -HOUR), hasStaleCopies: true },
  ];
  for (const change of eventChanges) {
    const event = await addEvent(world, { promoterId: ids.promoter });
    await buyTickets(world, ids.customer, event.tiers[0], 2);
    await world.db.doc(`events/${event.id}`).update(change);
  }
}

async function addUnsettledMoney(world, { ids }, sweepAt) {
  const salesEndAt = after(sweepAt, -MINUTE);
  const { tiers } = await addEvent(world, {
    promoterId: ids.promoter,
    tiers: [{ name: 'Early', priceCents: 2500, quantity: 10, salesEndAt }],
  });
  const order = await holdTickets(world, ids.stranger, tiers[0]);
  const paymentId = await startPayment(world, ids.stranger, { kind: 'order', id: order.id });
  await finishAtProvider(world, paymentId);

  const { id: orderId, tickets } = await buyTickets(world, ids.customer, tiers[0]);
  await world.standIns.payments.disturb({ method: 'refund', mode: 'fail', times: 1 });
  await world.call(ids.promoter, 'sales', 'refund', { orderId, ticketIds: [tickets[0].id] });
}

/** Fills `world` and advances its clock, so that every job has at least one record due. */
export async function buildBacklog(world) {
  const sample = await buildSample(world);
  const sweepAt = after(world.now(), 4 * DAY);
  await addExpiredRecords(world, sample);
  await addInterruptedWork(world, sample, sweepAt);
  await addUnsettledMoney(world, sample, sweepAt);
  world.setNow(sweepAt);
}
