import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { PayoutGateway } from '../../server/src/ports';

/** An adapter, and the means to play the payee and read the books in its provider's sandbox. */
export interface PayoutSandbox {
  gateway: PayoutGateway;
  link(userId: string): Promise<void>;
  receivedBy(userId: string): Promise<number>;
}

export function describePayoutGateway(name: string, sandbox: PayoutSandbox) {
  const { gateway } = sandbox;
  const returnUrl = 'footlight://earnings';

  async function linkedPayee() {
    const userId = randomUUID();
    await gateway.startLink({ userId, returnUrl });
    await sandbox.link(userId);
    return { userId, accountId: '', label: '', ...(await gateway.getAccount(userId)) };
  }
  const send = (accountId: string, idempotencyKey: string = randomUUID()) =>
    gateway.send({ accountId, idempotencyKey, amountCents: 31500, currency: 'USD' });

  describe(`${name} as a PayoutGateway`, () => {
    test('starting to link gives a page and no account', async () => {
      const userId = randomUUID();
      expect((await gateway.startLink({ userId, returnUrl })).url).toMatch(/^https?:\/\//);
      expect(await gateway.getAccount(userId)).toBeNull();
    });

    test('each person links an account of their own, with a name to show', async () => {
      const [first, second] = [await linkedPayee(), await linkedPayee()];
      expect(first.label).not.toBe('');
      expect(first.accountId).not.toBe(second.accountId);
    });

    test('money is sent once for each key', async () => {
      const { userId, accountId } = await linkedPayee();
      const key = randomUUID();
      await Promise.all([send(accountId, key), send(accountId, key)]);
      expect(await sandbox.receivedBy(userId)).toBe(31500);
      await send(accountId);
      expect(await sandbox.receivedBy(userId)).toBe(63000);
    });

    test('a used key sends nothing to a changed account', async () => {
      const [before, changed] = [await linkedPayee(), await linkedPayee()];
      const key = randomUUID();
      await send(before.accountId, key);
      await send(changed.accountId, key);
      expect(await sandbox.receivedBy(changed.userId)).toBe(0);
    });

    test('an unknown account is an error', async () => {
      await expect(send('unknown')).rejects.toThrow();
    });
  });
}
