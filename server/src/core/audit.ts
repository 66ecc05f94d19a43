import type { AuditEntry, FeatureName, User } from '@footlight/domain';
import type { Context } from './context';
import type { Writer } from './writer';

type Deed = Pick<AuditEntry, 'deed' | 'targetId'> & { feature: FeatureName; note?: string };

export function audit(
  context: Context,
  writer: Writer,
  admin: User,
  { note = '', ...deed }: Deed,
): void {
  const ref = context.collection('auditLog').doc();
  writer.set(ref, {
    ...deed,
    id: ref.id,
    note,
    adminId: admin.id,
    adminName: admin.displayName,
    createdAt: context.now(),
  });
}
