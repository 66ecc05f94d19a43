import { commonRefusal, isVideoKey } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireOwnFile, requireRole } from '../../core/guards';
import { replaceParticipantPicture } from '../chat/replaceParticipantPicture';

export const setAvatar: Handler<'account', 'setAvatar'> = async (call, { key }) => {
  const { avatarKey: oldKey } = await requireRole(call, 'member');
  const media = call.port('media');
  if (key) await requireOwnFile(call, key, 'public');
  if (key && isVideoKey(key)) throw commonRefusal('fileUnsupported');
  await call.collection('users').doc(call.uid).update({ avatarKey: key });
  if (!oldKey || oldKey === key) return;
  await replaceParticipantPicture(call, call.uid, oldKey, key);
  await media.delete(oldKey);
};
