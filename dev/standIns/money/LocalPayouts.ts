import type { Money, PayoutGateway } from '../../../server/src/ports';

type Transfer = Money & { accountId: string; idempotencyKey: string };

export class LocalPayouts implements PayoutGateway {
  readonly state: { linked: string[]; transfers: Record<string, Transfer> } = {
    linked: [],
    transfers: {},
  };

  constructor(private readonly pagesUrl: string) {}

  async startLink({
    userId,
    returnUrl,
  }: {
    userId: string;
    returnUrl: string;
  }): Promise<{ url: string }> {
    return {
      url: `${this.pagesUrl}/payout-account/${userId}?${new URLSearchParams({ returnUrl })}`,
    };
  }

  async getAccount(userId: string): Promise<{ accountId: string; label: string } | null> {
    return this.state.linked.includes(userId)
      ? { accountId: `acct_${userId}`, label: 'Test Bank •• 4321' }
      : null;
  }

  async send(transfer: Transfer): Promise<void> {
    this.state.transfers[transfer.idempotencyKey] ??= transfer;
  }

  /** What the payee does on the provider's page. */
  async link(userId: string): Promise<void> {
    this.state.linked.push(userId);
  }
}
