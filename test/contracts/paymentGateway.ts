import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { PaymentGateway, WebhookCall } from '../../server/src/ports';

/** An adapter, and the means to play the payer and read the books in its provider's sandbox. */
export interface PaymentSandbox {
  gateway: PaymentGateway;
  finish(gatewayId: string, outcome: 'paid' | 'failed'): Promise<void>;
  webhookAbout(gatewayId: string): Promise<WebhookCall>;
  refundedCents(gatewayId: string): Promise<number>;
}

export function describePaymentGateway(name: string, sandbox: PaymentSandbox) {
  const { gateway } = sandbox;
  const dollars = { amountCents: 38500, currency: 'USD' };

  async function charge(outcome?: 'paid' | 'failed', money = dollars) {
    const request = {
      ...money,
      reference: randomUUID(),
      memo: randomUUID().padEnd(400, ' id'),
      description: 'Club set',
      returnUrl: 'footlight://checkout',
    };
    const created = await gateway.createPayment(request);
    if (outcome) await sandbox.finish(created.gatewayId, outcome);
    return { ...created, request };
  }
  const refund = (gatewayId: string, amountCents: number, idempotencyKey: string = randomUUID()) =>
    gateway.refund({ gatewayId, amountCents, currency: 'USD', idempotencyKey });

  describe(`${name} as a PaymentGateway`, () => {
    test('a new payment is pending and has a page', async () => {
      const { gatewayId, url } = await charge();
      expect(url).toMatch(/^https?:\/\//);
      expect(await gateway.getStatus(gatewayId)).toEqual({ ...dollars, state: 'pending' });
    });

    test('one reference is one payment, also after it is paid', async () => {
      const { gatewayId, request } = await charge('paid');
      expect((await gateway.createPayment(request)).gatewayId).toBe(gatewayId);
      expect((await gateway.getStatus(gatewayId)).state).toBe('paid');
      expect((await charge()).gatewayId).not.toBe(gatewayId);
    });

    test.each(['paid', 'failed'] as const)('reports %s, in whole minor units', async (state) => {
      const yen = { amountCents: 11000, currency: 'JPY' };
      expect(await gateway.getStatus((await charge(state, yen)).gatewayId)).toEqual({
        ...yen,
        state,
      });
    });

    test('an unknown payment is an error', async () => {
      await expect(gateway.getStatus('unknown')).rejects.toThrow();
    });

    test('a refund happens once for each key, and parts add up', async () => {
      const { gatewayId } = await charge('paid');
      const key = randomUUID();
      await Promise.all([refund(gatewayId, 20000, key), refund(gatewayId, 20000, key)]);
      expect(await sandbox.refundedCents(gatewayId)).toBe(20000);
      await refund(gatewayId, 18500);
      await refund(gatewayId, 20000, key);
      expect(await sandbox.refundedCents(gatewayId)).toBe(38500);
    });

    test('refunds no more than was paid', async () => {
      await expect(refund((await charge('paid')).gatewayId, 38501)).rejects.toThrow();
      await expect(refund((await charge()).gatewayId, 1)).rejects.toThrow();
    });

    test('a webhook names the payment and its memo, and anything else names none', async () => {
      const { gatewayId, request } = await charge('paid');
      expect(await gateway.readWebhook(await sandbox.webhookAbout(gatewayId))).toEqual({
        gatewayId,
        memo: request.memo,
      });
      expect(
        await gateway.readWebhook({ headers: {}, body: 'hello' }).catch(() => null),
      ).toBeNull();
    });
  });
}
