import { expect, test, vi } from 'vitest';
import { newWorld } from '../support/world';

const createFailingUpdate = (message) =>
  vi.fn().mockRejectedValueOnce(new Error(message)).mockResolvedValue('committed');

test('a transaction that the emulator closed is retried', async () => {
  const update = createFailingUpdate('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
  expect(await newWorld().db.runTransaction(update)).toBe('committed');
});

test('any other error ends the transaction', async () => {
  const update = createFailingUpdate('3 INVALID_ARGUMENT: Document is too large.');
  await expect(newWorld().db.runTransaction(update)).rejects.toThrow('too large');
});
