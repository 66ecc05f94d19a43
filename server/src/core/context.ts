import {
  collectionPath,
  commonRefusal,
  mapDeep,
  type CollectionName,
  type Collections,
} from '@footlight/domain';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import {
  getFirestore,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Clock, Ports } from '../ports';
import type { Settings } from './settings';

export interface Context extends Clock {
  db: Firestore;
  auth: Auth;
  settings: Settings;
  collection<Name extends CollectionName>(
    name: Name,
    ...parentIds: string[]
  ): CollectionReference<Collections[Name]>;
  /** Refuses when the operator passed no adapter, so ask for it before changing anything. */
  port<Name extends keyof Ports>(name: Name): Ports[Name];
}

export interface ContextOptions {
  app: App;
  ports: Partial<Ports>;
  settings: Settings;
  clock?: Clock;
}

export function toRecord<Stored>(id: string, data: DocumentData): Stored {
  return mapDeep({ ...data, id }, (value) =>
    value instanceof Timestamp ? value.toDate() : value,
  ) as Stored;
}

export function createContext({
  app,
  ports,
  settings,
  clock = { now: () => new Date() },
}: ContextOptions): Context {
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    settings,
    now: () => clock.now(),
    collection: <Name extends CollectionName>(name: Name, ...parentIds: string[]) =>
      db.collection(collectionPath(name, parentIds)).withConverter<Collections[Name]>({
        toFirestore: (record: unknown) => {
          const { id: _id, ...fields } = record as DocumentData;
          return fields;
        },
        fromFirestore: (snapshot: QueryDocumentSnapshot) => toRecord(snapshot.id, snapshot.data()),
      }),
    port: <Name extends keyof Ports>(name: Name) => {
      const adapter: Ports[Name] | undefined = ports[name];
      if (!adapter) throw commonRefusal('notSetUp', { port: name });
      return adapter;
    },
  };
}
