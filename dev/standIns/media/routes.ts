import type { Router } from 'express';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Site } from '../site';
import { mediaRouter } from './mediaRouter';

export function mediaRoutes({ standIns, app }: Site): Router {
  const lists = async (path: string, field: string, value: string): Promise<boolean> => {
    const values: unknown = (await getFirestore(app).doc(path).get()).get(field);
    return Array.isArray(values) && values.includes(value);
  };
  return mediaRouter(standIns.media, {
    uidOf: (token) =>
      getAuth(app)
        .verifyIdToken(token)
        .then(
          ({ uid }) => uid,
          () => null,
        ),
    isAdmin: (uid) => lists(`users/${uid}`, 'roles', 'admin'),
    takesPart: (uid, id) => lists(`conversations/${id}`, 'participantIds', uid),
  });
}
