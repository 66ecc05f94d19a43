import type { Obligation } from '@footlight/domain';
import type { Context } from './context';

/** A feature's part in deleting an account. */
export interface Departure {
  waitsFor?(context: Context, uid: string): Promise<Obligation[]>;
  /** Removes or anonymises what the feature holds about the person. Safe to run twice. */
  erase(context: Context, uid: string): Promise<void>;
}
