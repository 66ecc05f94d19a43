import type { AuditEntry } from '@footlight/domain';
import { orderBy, query } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLivePages, type LivePages } from '../core/livePages';

export function useAuditLog(): LivePages<AuditEntry> {
  const entries = query(useCollections()('auditLog'), orderBy('createdAt', 'desc'));
  return useLivePages(['auditLog'], entries, 30, { keepOffline: false });
}
