import { after, DAY, type Outgoing } from '@footlight/domain';
import { list } from '../../server/src/core/read';
import { refreshPayoutAccount } from '../../server/src/features/payments/payoutAccount';
import { sendPayout } from '../../server/src/features/payments/sendPayout';
import { sendRefund } from '../../server/src/features/payments/sendRefund';
import { LOGINS } from '../logins';
import { markFailed } from '../world/payments';
import type { World } from '../world/world';

const AT_ONCE = 40;
const LOGIN_IDS: string[] = Object.values(LOGINS).map(({ id }) => id);

async function sendWhenDue(
  world: World,
  records: Outgoing[],
  send: typeof sendPayout,
): Promise<void> {
  for (let start = 0; start < records.length; start += AT_ONCE) {
    const page = records.slice(start, start + AT_ONCE);
    await Promise.all(page.map(({ id, dueAt }) => send(world.at(dueAt ?? world.now()), id)));
  }
}

/** Sends what the earlier steps left due, each on its own day. One payout ends up with support. */
export async function seedPayouts(world: World): Promise<void> {
  const [payouts, refunds] = await Promise.all([
    list(world.collection('payouts').where('dueAt', '<=', world.now()).orderBy('dueAt', 'desc')),
    list(world.collection('refunds').where('dueAt', '<=', world.now()).orderBy('dueAt', 'desc')),
  ]);
  const payeeIds = new Set([LOGINS.entertainer.id, ...payouts.map(({ payeeId }) => payeeId)]);
  await Promise.all(
    [...payeeIds].map(async (id) => {
      await world.standIns.payouts.link(id);
      await refreshPayoutAccount(world, id);
    }),
  );

  const yesterday = after(world.now(), -DAY);
  const stuckPayout = payouts.find(
    ({ payeeId, scheduledAt }) => !LOGIN_IDS.includes(payeeId) && scheduledAt < yesterday,
  );
  if (stuckPayout) await markFailed(world, 'payouts', stuckPayout.id);

  await sendWhenDue(world, payouts, sendPayout);
  await sendWhenDue(world, refunds, sendRefund);
}
