import { expect } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

/**
 * Waits until `ref` exists, then raises its version without changing its data.
 *
 * The emulator can send a snapshot whose read time is after a commit before it sends that commit.
 * A client that listens to a missing document then discards the creation as outdated.
 */
export async function redeliverCreation(ref) {
  await expect.poll(async () => (await ref.get()).exists).toBe(true);
  await ref.update({ isRedelivered: true });
  await ref.update({ isRedelivered: FieldValue.delete() });
}
