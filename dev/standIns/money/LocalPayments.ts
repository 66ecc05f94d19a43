import type {
  PaymentGateway,
  PaymentRequest,
  PaymentStatus,
  WebhookCall,
} from '../../../server/src/ports';
import { Disturbable } from './Disturbable';

export interface Charge extends PaymentRequest, PaymentStatus {
  /** Amounts by idempotency key. */
  refunds: Record<string, number>;
}

export function chargeIdOf(reference: string): string {
  return `ch_${reference}`;
}

export function webhookAbout(gatewayId: string): { headers: Record<string, string>; body: string } {
  return {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ charge: gatewayId }).toString(),
  };
}

export class LocalPayments
  extends Disturbable<'createPayment' | 'getStatus' | 'refund'>
  implements PaymentGateway
{
  readonly state: { charges: Record<string, Charge> } = { charges: {} };

  constructor(private readonly pagesUrl: string) {
    super();
  }

  createPayment(request: PaymentRequest): Promise<{ gatewayId: string; url: string }> {
    return this.answer('createPayment', request, () => {
      const gatewayId = chargeIdOf(request.reference);
      this.state.charges[gatewayId] ??= { ...request, state: 'pending', refunds: {} };
      return { gatewayId, url: `${this.pagesUrl}/pay/${gatewayId}` };
    });
  }

  getStatus(gatewayId: string): Promise<PaymentStatus> {
    return this.answer('getStatus', gatewayId, () => {
      const { state, amountCents, currency } = this.stored(gatewayId);
      return { state, amountCents, currency };
    });
  }

  refund(request: Parameters<PaymentGateway['refund']>[0]): Promise<void> {
    const { gatewayId, idempotencyKey, amountCents, currency } = request;
    return this.answer('refund', request, () => {
      const charge = this.stored(gatewayId);
      if (Object.hasOwn(charge.refunds, idempotencyKey)) return;
      const total = Object.values(charge.refunds).reduce((sum, cents) => sum + cents, amountCents);
      if (charge.state !== 'paid' || currency !== charge.currency || total > charge.amountCents) {
        throw new Error('More than was paid');
      }
      charge.refunds[idempotencyKey] = amountCents;
    });
  }

  async readWebhook({ body }: WebhookCall): Promise<{ gatewayId: string; memo: string } | null> {
    const gatewayId = new URLSearchParams(body).get('charge') ?? '';
    const memo = this.state.charges[gatewayId]?.memo;
    return memo ? { gatewayId, memo } : null;
  }

  async charge(gatewayId: string): Promise<Charge> {
    return this.stored(gatewayId);
  }

  /** The provider's own books. */
  async totals(): Promise<{ chargedCents: number; refundedCents: number }> {
    const paid = Object.values(this.state.charges).filter(({ state }) => state === 'paid');
    return {
      chargedCents: paid.reduce((sum, { amountCents }) => sum + amountCents, 0),
      refundedCents: paid
        .flatMap(({ refunds }) => Object.values(refunds))
        .reduce((sum, cents) => sum + cents, 0),
    };
  }

  /** What the payer does on the provider's page. As with a second card, a declined charge can still be paid. */
  async finish(gatewayId: string, state: 'paid' | 'failed'): Promise<void> {
    const charge = this.stored(gatewayId);
    if (charge.state !== 'paid') charge.state = state;
  }

  private stored(gatewayId: string): Charge {
    const charge = Object.hasOwn(this.state.charges, gatewayId) && this.state.charges[gatewayId];
    if (!charge) throw new Error('No such payment');
    return charge;
  }
}
