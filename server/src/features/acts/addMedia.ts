import {
  ACT_LIMITS,
  actsRefusal,
  coverOf,
  isVideoKey,
  requireShortVideo,
  type Media,
} from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireOwnFile, requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { list, load } from '../../core/read';
import { galleryOf } from './queries';

export const addMedia: Handler<'acts', 'addMedia'> = async (
  call,
  { requestKey, key, thumbKey = null },
) => {
  const { id: ownerId } = await requireRole(call, 'entertainer');
  const { durationSeconds } = await requireOwnFile(call, key, 'public');
  if (thumbKey) await requireOwnFile(call, thumbKey, 'public');
  const kind = isVideoKey(key) ? 'video' : 'photo';
  if (kind === 'video') requireShortVideo(durationSeconds);

  const id = fixedId(ownerId, requestKey);
  const profileRef = call.collection('entertainerProfiles').doc(ownerId);
  return call.db.runTransaction(async (transaction) => {
    await load(profileRef, transaction);
    const gallery = await list(galleryOf(call, ownerId), transaction);
    const earlier = gallery.find((item) => item.id === id || item.key === key);
    if (earlier) return { mediaId: earlier.id };
    if (gallery.length >= ACT_LIMITS.mediaItems)
      throw actsRefusal('galleryFull', { limit: ACT_LIMITS.mediaItems });

    const item: Media = {
      id,
      ownerId,
      kind,
      key,
      thumbKey,
      order: (gallery.at(-1)?.order ?? -1) + 1,
    };
    transaction.set(call.collection('media').doc(id), item);
    transaction.update(profileRef, coverOf([...gallery, item]));
    return { mediaId: id };
  });
};
