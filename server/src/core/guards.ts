import {
  commonRefusal,
  isVideoKey,
  maxBytesFor,
  parseMediaKey,
  type MediaAudience,
  type Role,
  type User,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { StoredFile } from '../ports';
import type { Context } from './context';
import type { Call } from './feature';
import { find } from './read';

/** Roles come from the user's document and not the token, so taking one away acts at once. */
export async function requireRole(
  call: Call,
  role: Role,
  transaction?: Transaction,
): Promise<User> {
  const user = await find(call.collection('users').doc(call.uid), transaction);
  if (!user?.roles.includes(role)) throw commonRefusal('notAllowed');
  return user;
}

export async function requireOwnFile(
  call: Call,
  key: string,
  audience: MediaAudience,
): Promise<StoredFile> {
  const parts = parseMediaKey(key);
  if (parts?.ownerId !== call.uid || parts.audience !== audience) throw commonRefusal('notAllowed');
  const file = await call.port('media').describe(key);
  if (!file) throw commonRefusal('fileMissing');
  if (file.bytes > maxBytesFor(key))
    throw commonRefusal('fileTooLarge', { megabytes: maxBytesFor(key) / 2 ** 20 });
  if (!file.contentType.startsWith(isVideoKey(key) ? 'video/' : 'image/'))
    throw commonRefusal('fileUnsupported');
  return file;
}

export function requireAppUrl(context: Context, url: string): void {
  if (!context.settings.appUrls.some((start) => url.startsWith(start))) {
    throw commonRefusal('malformed', { field: 'returnUrl' });
  }
}
