import { idSchema, summariseAct } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { listedProfiles } from './liveActs';

/** The latest first. */
export const listSavedActs: Handler<'discover', 'saved'> = async (call, { near = null }) => {
  const { savedActIds } = await requireRole(call, 'member');
  // The app writes this list itself, and rules can't check each item's type.
  const ids = [...new Set(savedActIds)].filter((id) => idSchema.safeParse(id).success).reverse();
  const acts = (await listedProfiles(call, ids)).map((profile) => summariseAct(profile, near));
  return { acts, unlistedIds: ids.filter((id) => !acts.some((act) => act.id === id)) };
};
