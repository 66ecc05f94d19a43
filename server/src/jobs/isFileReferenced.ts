import { idSchema, parseMediaKey, type MediaAudience } from '@footlight/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../core/context';

type ReferenceField = [collection: Query<unknown>, field: string];

/** Every field that owns a file. Copies of a key, such as a profile's `coverKey`, own nothing. */
function listReferenceFields(
  context: Context,
  audience: MediaAudience,
  conversationId?: string,
): ReferenceField[] {
  const openReports = context.collection('reports').where('status', '==', 'open');
  const reportEvidence: ReferenceField = [openReports, 'pictureKey'];
  switch (audience) {
    case 'identity':
      return [
        [context.collection('verificationSubmissions'), 'idImageKey'],
        [context.collection('verificationSubmissions'), 'selfieKey'],
      ];
    case 'chat': {
      const id = idSchema.safeParse(conversationId).data;
      if (!id) return [];
      return [[context.collection('conversations/*/messages', id), 'imageKey'], reportEvidence];
    }
    case 'public':
      return [
        [context.collection('media'), 'key'],
        [context.collection('media'), 'thumbKey'],
        [context.collection('users'), 'avatarKey'],
        [context.collection('events'), 'posterKey'],
        reportEvidence,
      ];
  }
}

export async function isFileReferenced(context: Context, key: string): Promise<boolean> {
  const parts = parseMediaKey(key);
  if (!parts) throw new Error('MediaVault.list returned a key that is not a media key.');
  const fields = listReferenceFields(context, parts.audience, parts.conversationId);
  for (const [collection, field] of fields) {
    const { empty } = await collection.where(field, '==', key).limit(1).get();
    if (!empty) return true;
  }
  return false;
}
