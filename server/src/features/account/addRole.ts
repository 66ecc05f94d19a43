import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';

export const addRole: Handler<'account', 'addRole'> = async (call, { role }) => {
  await requireRole(call, 'member');
  await call
    .collection('users')
    .doc(call.uid)
    .update({ roles: FieldValue.arrayUnion(role) });
};
