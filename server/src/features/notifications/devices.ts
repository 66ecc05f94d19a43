import type { PushDevice } from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../core/context';
import { deleteAll } from '../../core/deleteAll';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { fixedId } from '../../core/ids';

export const MAX_DEVICES = 10;

export function devicesOf(context: Context, userId: string): Query<PushDevice> {
  return context
    .collection('pushDevices')
    .where('userId', '==', userId)
    .orderBy('registeredAt', 'desc');
}

/** A token has one document, so signing in on someone's device ends their pushes to it. */
export const registerDevice: Handler<'notifications', 'registerDevice'> = async (call, device) => {
  await requireRole(call, 'member');
  const id = fixedId(device.token);
  const registrationId = randomUUID();
  await call
    .collection('pushDevices')
    .doc(id)
    .set({ ...device, id, userId: call.uid, registrationId, registeredAt: call.now() });
  await deleteAll(devicesOf(call, call.uid).offset(MAX_DEVICES));
  return { registrationId };
};

export const forgetDevice: Handler<'notifications', 'forgetDevice'> = (call, { registrationId }) =>
  deleteAll(call.collection('pushDevices').where('registrationId', '==', registrationId));
