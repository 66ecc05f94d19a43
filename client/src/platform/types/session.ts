import type { Persistence } from 'firebase/auth';

export interface SessionPlatform {
  persistence: Persistence;
}
