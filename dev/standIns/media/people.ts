import { HOUR } from '@footlight/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** What a media store must know about the people who ask it. */
export interface People {
  uidOf(token: string): Promise<string | null>;
  isAdmin(uid: string): Promise<boolean>;
  canReadChat(uid: string, conversationId: string): Promise<boolean>;
}

const EVIDENCE_ACCESS_MS = HOUR;

export function createPeople(auth: Auth, db: Firestore): People {
  async function isAdmin(uid: string): Promise<boolean> {
    const roles = (await db.doc(`users/${uid}`).get()).get('roles') as string[] | undefined;
    return roles?.includes('admin') ?? false;
  }

  /** `support.readEvidence` writes this audit entry, and only for an open report or dispute. */
  async function hasReadEvidence(adminId: string, conversationId: string): Promise<boolean> {
    const entries = await db
      .collection('auditLog')
      .where('adminId', '==', adminId)
      .where('deed', '==', 'readChat')
      .where('targetId', '==', conversationId)
      .where('createdAt', '>', new Date(Date.now() - EVIDENCE_ACCESS_MS))
      .limit(1)
      .get();
    return !entries.empty;
  }

  async function canReadChat(uid: string, conversationId: string): Promise<boolean> {
    const conversation = await db.doc(`conversations/${conversationId}`).get();
    const participantIds = conversation.get('participantIds') as string[] | undefined;
    if (participantIds?.includes(uid)) return true;
    if (!(await isAdmin(uid))) return false;
    return conversation.get('kind') === 'support' || hasReadEvidence(uid, conversationId);
  }

  return {
    isAdmin,
    canReadChat,
    uidOf: async (token) => (await auth.verifyIdToken(token).catch(() => null))?.uid ?? null,
  };
}
