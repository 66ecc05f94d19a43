import type { Persistence } from 'firebase/auth';

export interface SessionPlatform {
  persistence: Persistence;
  /** Deletes the picked photos and exports that a user left on the device. A browser keeps none. */
  deleteTemporaryFiles?(): void;
}
