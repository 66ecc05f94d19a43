import { nextSendAt, type Outgoing } from '@footlight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { logFailure } from '../../core/log';
import { load } from '../../core/read';

interface Attempt {
  ref: DocumentReference<Outgoing>;
  /** The count before this try, so that overlapping runs record one failure between them. */
  failures: number;
  send(): Promise<void>;
  onSent(transaction: Transaction): void;
  onHandedToSupport(transaction: Transaction): void;
}

/** Asks the provider once and records the outcome. Stopping in between only causes a harmless repeat. */
export async function trySending(context: Context, attempt: Attempt): Promise<void> {
  const { ref } = attempt;
  const isSent = await attempt.send().then(
    () => true,
    (error: unknown) => {
      logFailure(`Sending ${ref.path}`, error);
      return false;
    },
  );
  await context.db.runTransaction(async (transaction) => {
    const outgoing = await load(ref, transaction);
    if (outgoing.state === 'sent') return;
    if (isSent) {
      transaction.update(ref, { state: 'sent', dueAt: null, sentAt: context.now() });
      attempt.onSent(transaction);
    } else if (outgoing.failures === attempt.failures) {
      const failures = outgoing.failures + 1;
      const dueAt = nextSendAt(failures, context.now());
      transaction.update(ref, { state: dueAt ? 'sending' : 'failed', failures, dueAt });
      if (!dueAt) attempt.onHandedToSupport(transaction);
    }
  });
}
