import type { ActSearch, IndexedAct, User } from '@footlight/domain';
import type { Context } from '../../core/context';
import { actsAround } from './shelves';

/** Whom a search starts from: nobody that the person has blocked. */
export async function actsNear(
  context: Context,
  viewer: User,
  { near, radiusKm }: Pick<ActSearch, 'near' | 'radiusKm'>,
): Promise<IndexedAct[]> {
  const blocked = new Set(viewer.blockedUserIds);
  return (await actsAround(context, near, radiusKm)).filter(({ id }) => !blocked.has(id));
}
