import { commonRefusal } from '@footlight/domain';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createContext, use } from 'react';
import type { DevicePlatform } from '../platform/types';
import type { Ports } from '../ports';

export interface Firebase {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Everything that an entry point hands in. */
export interface Runtime {
  firebase: Firebase;
  platform: DevicePlatform;
  ports: Partial<Ports>;
  settings: { currency: string; webUrl?: string };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs createApp around it');
  return runtime;
}

export function requirePort<Name extends keyof Ports>({ ports }: Runtime, name: Name): Ports[Name] {
  const adapter: Ports[Name] | undefined = ports[name];
  if (!adapter) throw commonRefusal('notSetUp', { port: name });
  return adapter;
}
