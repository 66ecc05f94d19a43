import type { EntertainerProfile } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Change } from '../../core/feature';
import { refreshAct } from './refreshAct';

/** The rules make each of the owner's edits stamp the profile, so this one trigger sees them all. */
export async function followActEdit(
  context: Context,
  { id, before, after }: Change<EntertainerProfile>,
): Promise<void> {
  if (before && after && Number(before.editedAt) !== Number(after.editedAt))
    await refreshAct(context, id);
}
