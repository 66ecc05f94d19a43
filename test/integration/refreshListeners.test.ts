import { beforeEach, expect, test } from 'vitest';
import { refreshListeners } from '../../dev/stack/refreshListeners';
import { newWorld } from '../support/world';

const ROOT = 'projects/demo/databases/(default)/documents';
const QUERY_TARGET = {
  query: { parent: ROOT, structuredQuery: { from: [{ collectionId: 'notes' }] } },
};
const DOCUMENT_TARGET = { documents: { documents: [`${ROOT}/notes/first`] } };

let db;
beforeEach(() => void (db = newWorld().db));

const createNote = async () => (await db.doc('notes/first').set({ text: 'Hello' })).writeTime;

test.each([QUERY_TARGET, DOCUMENT_TARGET])('refreshing %j creates no document', async (target) => {
  await refreshListeners(db, target, 0);
  expect((await db.collection('notes').get()).size).toBe(0);
});

test('a document that is older than its listener keeps its update time', async () => {
  const createTime = await createNote();
  await refreshListeners(db, DOCUMENT_TARGET, createTime.toMillis() + 1);
  expect((await db.doc('notes/first').get()).updateTime).toEqual(createTime);
});

test('a document that is newer than its listener gets a later update time and the same data', async () => {
  const createTime = await createNote();
  await refreshListeners(db, DOCUMENT_TARGET, createTime.toMillis() - 1);
  const snapshot = await db.doc('notes/first').get();
  expect(snapshot.updateTime).not.toEqual(createTime);
  expect(snapshot.data()).toEqual({ text: 'Hello' });
});
