import { beforeEach, expect, test } from 'vitest';
import { createDocumentRefresh } from '../../dev/stack/refreshListeners';
import { newWorld } from '../support/world';

let ref;
beforeEach(() => void (ref = newWorld().db.doc('notes/first')));

test('a missing document stays missing', async () => {
  const refresh = await createDocumentRefresh(ref);
  await refresh();
  expect((await ref.get()).exists).toBe(false);
});

test('an updated document keeps its update time', async () => {
  await ref.set({ text: 'Hello' });
  const refresh = await createDocumentRefresh(ref);
  const { writeTime } = await ref.set({ text: 'Goodbye' });
  await refresh();
  expect((await ref.get()).updateTime).toEqual(writeTime);
});

test('a new document gets a later update time and the same data', async () => {
  const refresh = await createDocumentRefresh(ref);
  const { writeTime } = await ref.set({ text: 'Hello' });
  await refresh();
  const snapshot = await ref.get();
  expect(snapshot.updateTime).not.toEqual(writeTime);
  expect(snapshot.data()).toEqual({ text: 'Hello' });
});
