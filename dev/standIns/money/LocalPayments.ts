import type {
  Money,
  PaymentGateway,
  PaymentRequest,
  PaymentStatus,
  WebhookCall,
} from '../../../server/src/ports';

export interface Charge extends PaymentRequest, PaymentStatus {
  /** Amounts by idempotency key. */
  refunds: Record<string, number>;
}

export class LocalPayments implements PaymentGateway {
  readonly state: { charges: Record<string, Charge> } = { charges: {} };

  constructor(private readonly pagesUrl: string) {}

  async createPayment(request: PaymentRequest): Promise<{ gatewayId: string; url: string }> {
    const gatewayId = `ch_${request.reference}`;
    this.state.charges[gatewayId] ??= { ...request, state: 'pending', refunds: {} };
    return { gatewayId, url: `${this.pagesUrl}/pay/${gatewayId}` };
  }

  async getStatus(gatewayId: string): Promise<PaymentStatus> {
    const { state, amountCents, currency } = await this.charge(gatewayId);
    return { state, amountCents, currency };
  }

  async refund({
    gatewayId,
    idempotencyKey,
    amountCents,
  }: Money & { gatewayId: string; idempotencyKey: string }): Promise<void> {
    const charge = await this.charge(gatewayId);
    if (idempotencyKey in charge.refunds) return;
    const total = Object.values(charge.refunds).reduce((sum, cents) => sum + cents, amountCents);
    if (charge.state !== 'paid' || total > charge.amountCents)
      throw new Error('More than was paid');
    charge.refunds[idempotencyKey] = amountCents;
  }

  async readWebhook({ body }: WebhookCall): Promise<string | null> {
    return this.state.charges[new URLSearchParams(body).get('charge') ?? '']?.reference ?? null;
  }

  async charge(gatewayId: string): Promise<Charge> {
    const charge = this.state.charges[gatewayId];
    if (!charge) throw new Error('No such payment');
    return charge;
  }

  /** What the payer does on the provider's page. */
  async finish(gatewayId: string, state: 'paid' | 'failed'): Promise<void> {
    const charge = await this.charge(gatewayId);
    if (charge.state === 'pending') charge.state = state;
  }
}
