import type { AuditEntry } from '@footlight/domain';
import { orderBy, query } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { UNSAVED } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';
import { QUEUE_PAGE_SIZE } from './queues';

export function useAuditLog(): LivePages<AuditEntry> {
  const entries = query(useCollections()('auditLog'), orderBy('createdAt', 'desc'));
  return useLivePages(['auditLog'], entries, QUEUE_PAGE_SIZE, UNSAVED);
}
