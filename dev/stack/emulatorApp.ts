import { initializeApp, type App } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { LOOPBACK, PROJECT_ID, type Addresses } from '../addresses';

export function connectToEmulators(addresses: Addresses, projectId = PROJECT_ID): App {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${addresses.port('firestore')}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${addresses.port('auth')}`;
  return initializeApp({ projectId }, randomUUID());
}
