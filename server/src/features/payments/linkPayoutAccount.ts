import { commonRefusal } from '@footlight/domain';
import type { Call, Handler } from '../../core/feature';
import { requireAppUrl, requireRole } from '../../core/guards';
import { askProvider } from './askProvider';
import { refreshPayoutAccount } from './payoutAccount';
import { sendWaitingPayouts } from './sendPayout';

/** Someone who has put a role down may still be owed money from it. */
async function requirePayee(call: Call): Promise<void> {
  const { roles } = await requireRole(call, 'member');
  if (roles.includes('entertainer') || roles.includes('promoter')) return;
  const payouts = await call.collection('payouts').where('payeeId', '==', call.uid).limit(1).get();
  if (payouts.empty) throw commonRefusal('notAllowed');
}

export const startPayoutLink: Handler<'payments', 'startPayoutLink'> = async (
  call,
  { returnUrl },
) => {
  await requirePayee(call);
  requireAppUrl(call, returnUrl);
  const { url } = await askProvider(
    call.port('payouts').startLink({ userId: call.uid, returnUrl }),
  );
  return { url };
};

export const confirmPayoutLink: Handler<'payments', 'confirmPayoutLink'> = async (call) => {
  await requirePayee(call);
  const isLinked = await askProvider(refreshPayoutAccount(call, call.uid));
  if (isLinked) await sendWaitingPayouts(call, call.uid);
  return { isLinked };
};
