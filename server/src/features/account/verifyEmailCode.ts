import { accountRefusal } from '@footlight/domain';
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/feature';
import { find } from '../../core/read';
import { adoptProviders, identityOf } from './identities';
import { hashCode, signInCodeRef } from './signInCodes';

async function spendCode(context: Context, email: string, code: string): Promise<void> {
  const ref = signInCodeRef(context, email);
  // The try is paid for before the guess is looked at, so racing guesses gain nothing.
  const { hash, salt, triesLeft } = await context.db.runTransaction(async (transaction) => {
    const stored = await find(ref, transaction);
    if (!stored?.hash || stored.expiresAt <= context.now()) throw accountRefusal('codeExpired');
    if (stored.triesLeft === 0) throw accountRefusal('tooManyTries');
    transaction.update(ref, { triesLeft: stored.triesLeft - 1 });
    return { hash: stored.hash, salt: stored.salt, triesLeft: stored.triesLeft - 1 };
  });

  if (!timingSafeEqual(Buffer.from(await hashCode(code, salt)), Buffer.from(hash))) {
    throw accountRefusal(triesLeft > 0 ? 'wrongCode' : 'tooManyTries', { count: triesLeft });
  }

  await context.db.runTransaction(async (transaction) => {
    if ((await find(ref, transaction))?.hash !== hash) throw accountRefusal('codeExpired');
    transaction.update(ref, { hash: null });
  });
}

export const verifyEmailCode: Handler<'account', 'verifyEmailCode'> = async (
  call,
  { email, code },
) => {
  await spendCode(call, email, code);
  const uid = await identityOf(call, email);
  if (call.uid) await adoptProviders(call, call.uid, uid);
  return { token: await call.auth.createCustomToken(uid) };
};
