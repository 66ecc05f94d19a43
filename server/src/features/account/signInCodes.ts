import { after, HOUR, type SignInCode } from '@footlight/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { Context } from '../../core/context';
import { deleteAll } from '../../core/deleteAll';
import type { Job } from '../../core/feature';
import { fixedId } from '../../core/ids';

export function signInCodeRef(context: Context, email: string): DocumentReference<SignInCode> {
  return context.collection('signInCodes').doc(fixedId(email));
}

/** A slow hash, since there are only a million codes to try. */
export async function hashCode(code: string, salt: string): Promise<string> {
  return (await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32)).toString('hex');
}

/** A record outlives its code, because it also counts the hour's mails. */
export const dropOldSignInCodes: Job = (context) =>
  deleteAll(context.collection('signInCodes').where('expiresAt', '<', after(context.now(), -HOUR)));
