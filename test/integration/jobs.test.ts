import { after, DAY, MINUTE } from '@footlight/domain';
import { describe, expect, test } from 'vitest';
import { productWork } from '../../dev/world/world';
import { list, sweepOver } from '../../server/src/core/read';
import { sendPayout } from '../../server/src/features/payments/sendPayout';
import { sendRefund } from '../../server/src/features/payments/sendRefund';
import { JOBS, sweep } from '../../server/src/jobs/sweep';
import { buildBacklog } from '../support/backlog';
import { cloneWorld, takeSnapshot } from '../support/snapshot';
import { newWorld } from '../support/world';

const backlog = newWorld();
await buildBacklog(backlog);
const initialSnapshot = await takeSnapshot(backlog);

const CORRUPT_ID = '0-corrupt';
const EPOCH = new Date(0);
const ago = (milliseconds) => after(backlog.now(), -milliseconds);

// For each job, by collection, a record that its query returns first and that lacks all other fields.
const CORRUPT_RECORDS = {
  dropOldSignInCodes: { signInCodes: { expiresAt: EPOCH } },
  finishAccountClosures: {
    accountClosures: { createdAt: EPOCH },
    users: {},
    bookings: { partyIds: [CORRUPT_ID] },
  },
  dropPastBlocks: { blockedDates: { date: '' } },
  passBookingDeadlines: { bookings: { dueAt: EPOCH, state: 'requested' } },
  remindOfBookings: { bookings: { remindAt: EPOCH, state: 'paid' } },
  endEvents: {
    events: { status: 'published', endAt: EPOCH },
    eventSales: { tiers: { general: { grossCents: 1 } } },
  },
  closeOffers: { ticketTiers: { salesEndAt: ago(30 * MINUTE) } },
  deleteOldNotifications: { notifications: { createdAt: EPOCH } },
  deleteOldReports: { reports: { status: 'closed', createdAt: EPOCH } },
  finishTakedowns: { reports: { isTakedownDue: true } },
  expireHolds: { orders: { state: 'pending', holdEndsAt: EPOCH } },
  resumeCancellations: {
    events: { status: 'cancelled', endAt: ago(DAY) },
    orders: { eventId: CORRUPT_ID, state: 'paid' },
  },
  resumeAnnouncements: {
    events: { hasStaleCopies: true },
    tickets: { eventId: CORRUPT_ID, event: { changedAt: null } },
  },
  finishDecidedCases: { verificationSubmissions: { needsFollowUp: true } },
  checkPayments: { payments: { checkAt: EPOCH } },
  sendRefunds: { refunds: { dueAt: EPOCH } },
  sendPayouts: { payouts: { dueAt: EPOCH } },
  deleteExpiredQuotaCounters: { quotaCounters: { expiresAt: EPOCH } },
  // It pages through files, not records: see unreferencedFiles.test.ts.
  deleteUnreferencedFiles: {},
};

async function runOnClone(job, { runCount = 1, corruptRecords = {} } = {}) {
  const world = await cloneWorld(backlog);
  for (const [collection, fields] of Object.entries(corruptRecords)) {
    await world.db.collection(collection).doc(CORRUPT_ID).set(fields);
  }
  await Promise.all(Array.from({ length: runCount }, () => productWork.run('sweep', job, world)));
  return (await takeSnapshot(world)).filter((line) => !line.includes(CORRUPT_ID));
}

test('the table has every job', () => {
  expect(Object.keys(CORRUPT_RECORDS).sort()).toEqual(JOBS.map(([name]) => name).sort());
});

// Contended transactions wait for seconds on the emulator, so these tests wait together.
describe.concurrent.each(JOBS)('%s', (name, job) => {
  let singleRun;
  const getSingleRunSnapshot = () => (singleRun ??= runOnClone(job));

  test('has a record due in the backlog', async () => {
    // A scan's cursor is written even when nothing is due.
    const lines = (await getSingleRunSnapshot()).filter((line) => !line.startsWith('mediaScans/'));
    expect(lines).not.toEqual(initialSnapshot);
  });

  test('two overlapping runs give the result of one', async () => {
    expect(await runOnClone(job, { runCount: 2 })).toEqual(await getSingleRunSnapshot());
  });

  test('a corrupt record stops no other', async () => {
    const snapshot = await runOnClone(job, { corruptRecords: CORRUPT_RECORDS[name] });
    expect(snapshot).toEqual(await getSingleRunSnapshot());
  });
});

test.each([
  ['refunds', 'payments', 'refund', sendRefund],
  ['payouts', 'payouts', 'send', sendPayout],
])('a run that follows a failed run uses up no retry of %s', async (name, port, method, send) => {
  const world = await cloneWorld(backlog);
  await world.standIns[port].disturb({ method, mode: 'fail' });
  const [{ id, failures }] = await list(world.collection(name).where('dueAt', '<=', world.now()));
  await send(world, id);
  await send(world, id);
  expect((await world.collection(name).doc(id).get()).get('failures')).toBe(failures + 1);
});

test('a job that throws stops no later job', async () => {
  const world = await cloneWorld(backlog);
  const collection = (name, ...parentIds) => {
    if (name === 'signInCodes') throw new Error('The query has no index.');
    return world.collection(name, ...parentIds);
  };
  await sweep({ ...world, collection });
  expect(await list(world.collection('signInCodes'))).toHaveLength(1);
  expect(await list(world.collection('quotaCounters'))).toEqual([]);
});

test.each([1, 25])('sweepOver visits each record once, %i at a time', async (concurrency) => {
  const { db, collection } = newWorld();
  const ids = Array.from({ length: 250 }, (_, index) => String(1000 + index));
  await ids.reduce((batch, id) => batch.set(db.doc(`auditLog/${id}`), {}), db.batch()).commit();
  const visitedIds = [];
  await sweepOver(collection('auditLog'), async ({ id }) => visitedIds.push(id), { concurrency });
  expect(visitedIds).toEqual(ids);
});
