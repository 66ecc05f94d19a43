import { commonRefusal, coverOf } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { list } from '../../core/read';
import { galleryOf } from './queries';

export const removeMedia: Handler<'acts', 'removeMedia'> = async (call, { mediaId }) => {
  await requireRole(call, 'entertainer');
  const vault = call.port('media');
  const { key, thumbKey } = await call.db.runTransaction(async (transaction) => {
    const gallery = await list(galleryOf(call, call.uid), transaction);
    const item = gallery.find(({ id }) => id === mediaId);
    if (!item) throw commonRefusal('notFound');
    transaction.delete(call.collection('media').doc(mediaId));
    transaction.update(
      call.collection('entertainerProfiles').doc(call.uid),
      coverOf(gallery.filter((other) => other !== item)),
    );
    return item;
  });
  // The record goes first: a stray file is harmless, a tile without its file is not.
  await Promise.all([vault.delete(key), thumbKey && vault.delete(thumbKey)]);
};
