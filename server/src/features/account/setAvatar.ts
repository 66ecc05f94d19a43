import { commonRefusal, isVideoKey } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireOwnFile, requireRole } from '../../core/guards';

export const setAvatar: Handler<'account', 'setAvatar'> = async (call, { key }) => {
  const { avatarKey: replaced } = await requireRole(call, 'member');
  const media = call.port('media');
  if (key) await requireOwnFile(call, key, 'public');
  if (key && isVideoKey(key)) throw commonRefusal('fileUnsupported');
  await call.collection('users').doc(call.uid).update({ avatarKey: key });
  if (replaced && replaced !== key) await media.delete(replaced);
};
