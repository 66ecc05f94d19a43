import { collectionPath, mapDeep, type CollectionName, type Collections } from '@footlight/domain';
import {
  collection,
  Timestamp,
  type CollectionReference,
  type DocumentData,
} from 'firebase/firestore';
import { useRuntime } from '../../provider/runtime';

export type CollectionOf = <Name extends CollectionName>(
  name: Name,
  ...parentIds: string[]
) => CollectionReference<Collections[Name]>;

export function useCollections(): CollectionOf {
  const { db } = useRuntime().firebase;
  return <Name extends CollectionName>(name: Name, ...parentIds: string[]) =>
    collection(db, collectionPath(name, parentIds)).withConverter<Collections[Name]>({
      toFirestore: (record: unknown) => {
        const { id: _id, ...fields } = record as DocumentData;
        return fields;
      },
      fromFirestore: (snapshot) =>
        mapDeep({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }, (value) =>
          value instanceof Timestamp ? value.toDate() : value,
        ) as Collections[Name],
    });
}
