import { canPlayOn, freeSpansOn, type Day, type EntertainerProfile } from '@footlight/domain';
import type { Context } from '../../core/context';
import { find, list } from '../../core/read';

/** In the order asked for, without those that are paused, revoked or gone. */
export async function listedProfiles(
  context: Context,
  ids: string[],
): Promise<EntertainerProfile[]> {
  if (ids.length === 0) return [];
  const profiles = context.collection('entertainerProfiles');
  const snapshots = await context.db.getAll(...ids.map((id) => profiles.doc(id)));
  return snapshots
    .map((snapshot) => snapshot.data() as EntertainerProfile | undefined)
    .flatMap((profile) => (profile?.listed ? [profile] : []));
}

async function isFreeOn(context: Context, id: string, day: Day): Promise<boolean> {
  const schedule = await find(context.collection('schedules').doc(id));
  if (!schedule || freeSpansOn(schedule, day, context.now()).length === 0) return false;
  const shortestService = context
    .collection('services')
    .where('entertainerId', '==', id)
    .where('active', '==', true)
    .orderBy('minHours')
    .limit(1);
  return canPlayOn(schedule, await list(shortestService), day, context.now());
}

export async function thoseFreeOn(context: Context, ids: string[], day: Day): Promise<string[]> {
  const areFree = await Promise.all(ids.map((id) => isFreeOn(context, id, day)));
  return ids.filter((_id, index) => areFree[index]);
}
