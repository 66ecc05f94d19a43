import {
  accountRefusal,
  after,
  CODE_DIGITS,
  CODE_LIFETIME,
  CODE_TRIES,
  CODES_PER_HOUR,
  MINUTE,
  RESEND_GAP,
  waitForNextCode,
} from '@footlight/domain';
import { randomInt, randomUUID } from 'node:crypto';
import type { Handler } from '../../core/feature';
import { logFailure } from '../../core/log';
import { find } from '../../core/read';
import { codeMail } from './codeMail';
import { hashCode, signInCodeRef } from './signInCodes';

/** Never looks for the account, so no answer can reveal whether there is one. */
export const issueEmailCode: Handler<'account', 'issueEmailCode'> = async (
  call,
  { email, language },
) => {
  const mailer = call.port('mailer');
  const ref = signInCodeRef(call, email);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = randomUUID();
  const hash = await hashCode(code, salt);

  await call.db.runTransaction(async (transaction) => {
    const earlier = (await find(ref, transaction))?.sentAt ?? [];
    const now = call.now();
    const wait = waitForNextCode(earlier, now);
    if (wait > RESEND_GAP)
      throw accountRefusal('tooManyCodes', { count: Math.ceil(wait / MINUTE) });
    if (wait > 0) throw accountRefusal('codeJustSent', { seconds: Math.ceil(wait / 1000) });
    transaction.set(ref, {
      id: ref.id,
      hash,
      salt,
      triesLeft: CODE_TRIES,
      expiresAt: after(now, CODE_LIFETIME),
      sentAt: [now, ...earlier].slice(0, CODES_PER_HOUR),
    });
  });

  await mailer.send(codeMail(email, code, language)).catch((error: unknown) => {
    logFailure('Mailing a sign-in code', error);
    throw accountRefusal('mailFailed');
  });
};
