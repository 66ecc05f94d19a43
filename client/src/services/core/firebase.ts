import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { SessionPlatform } from '../../platform/types/session';
import type { Firebase } from '../../provider/runtime';

export function connectFirebase(
  { persistence }: SessionPlatform,
  options: FirebaseOptions,
): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
