import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { LOOPBACK, PROJECT_ID, type Addresses } from '../addresses';
import { retryClosedTransactions } from './retryClosedTransactions';

export function connectToEmulators(addresses: Addresses, projectId = PROJECT_ID): App {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${addresses.port('firestore')}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${addresses.port('auth')}`;
  const app = initializeApp({ projectId }, randomUUID());
  retryClosedTransactions(getFirestore(app));
  return app;
}
