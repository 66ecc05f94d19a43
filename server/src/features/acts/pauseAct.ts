import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';

export const pauseAct: Handler<'acts', 'pause'> = async (call) => {
  const { id } = await requireRole(call, 'entertainer');
  const ref = call.collection('entertainerProfiles').doc(id);
  await load(ref);
  await ref.update({ published: false, listed: false });
};
