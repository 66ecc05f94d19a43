import { browserLocalPersistence } from 'firebase/auth';
import type { SessionPlatform } from '../types/session';

export const session: SessionPlatform = { persistence: browserLocalPersistence };
