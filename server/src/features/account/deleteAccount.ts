import { accountRefusal, after, MINUTE, type AccountClosure } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Call, Handler, Job } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { sweepOver } from '../../core/read';
import { obligationsOf } from './departures';
import { eraseAccount } from './eraseAccount';

// Longer than a call can run.
const CUT_OFF_AFTER = 2 * MINUTE;

/** Without roles or verification, the person can start nothing and can't be booked. */
function freeze(call: Call): Promise<AccountClosure> {
  return call.db.runTransaction(async (transaction) => {
    const { id, roles, verification } = await requireRole(call, 'member', transaction);
    const closure = { id, restorable: { roles, verification }, createdAt: call.now() };
    transaction.set(call.collection('accountClosures').doc(id), closure);
    transaction.update(call.collection('users').doc(id), { roles: [], verification: 'none' });
    return closure;
  });
}

async function close(context: Context, { id, restorable }: AccountClosure): Promise<void> {
  const ref = context.collection('accountClosures').doc(id);
  if (restorable) {
    // A booking or an order may have slipped in just before the freeze.
    const [obligation] = await obligationsOf(context, id);
    if (obligation) {
      await context.db
        .batch()
        .update(context.collection('users').doc(id), restorable)
        .delete(ref)
        .commit();
      throw accountRefusal(obligation);
    }
    await ref.update({ restorable: null });
  }
  await eraseAccount(context, id);
  await ref.delete();
}

export const deleteAccount: Handler<'account', 'delete'> = async (call) => {
  await requireRole(call, 'member');
  // Refuses now, rather than halfway, if files can't be deleted.
  call.port('media');
  const [obligation] = await obligationsOf(call, call.uid);
  if (obligation) throw accountRefusal(obligation);
  await close(call, await freeze(call));
};

export const finishAccountClosures: Job = (context) =>
  sweepOver(
    context
      .collection('accountClosures')
      .where('createdAt', '<', after(context.now(), -CUT_OFF_AFTER))
      .orderBy('createdAt'),
    (closure) => close(context, closure),
  );
