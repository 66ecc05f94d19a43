import { commonRefusal, coverOf } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { list } from '../../core/read';
import { galleryOf } from './queries';
import { replaceThumbKeyCopies } from './replaceThumbKeyCopies';

export const removeMedia: Handler<'acts', 'removeMedia'> = async (call, { mediaId }) => {
  await requireRole(call, 'entertainer');
  const vault = call.port('media');
  const { item, cover } = await call.db.runTransaction(async (transaction) => {
    const gallery = await list(galleryOf(call, call.uid), transaction);
    const removedItem = gallery.find(({ id }) => id === mediaId);
    if (!removedItem) throw commonRefusal('notFound');

    const newCover = coverOf(gallery.filter(({ id }) => id !== mediaId));
    transaction.delete(call.collection('media').doc(mediaId));
    transaction.update(call.collection('entertainerProfiles').doc(call.uid), newCover);
    return { item: removedItem, cover: newCover };
  });

  // The files are deleted last, so a failure leaves an unreferenced file and never a dangling key.
  await replaceThumbKeyCopies(call, {
    actId: call.uid,
    oldKey: item.thumbKey ?? item.key,
    newKey: cover.thumbKey,
  });
  await Promise.all([vault.delete(item.key), item.thumbKey && vault.delete(item.thumbKey)]);
};
