import { platform } from '@footlight/client/src/platform';
import { connectFirebase } from '@footlight/client/src/services/core/firebase';
import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID } from '../addresses';
import { stack } from './stack';

export const firebase = connectFirebase(platform.session, {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
});

connectAuthEmulator(firebase.auth, stack.url('auth'), { disableWarnings: true });
connectFirestoreEmulator(firebase.db, stack.host, stack.port('firestoreProxy'));
connectFunctionsEmulator(firebase.functions, stack.host, stack.port('functions'));

export async function signInAs(uid: string): Promise<void> {
  const response = await fetch(`${stack.url('standIns')}/logins/${uid}`);
  await signInWithCustomToken(firebase.auth, await response.text());
}
