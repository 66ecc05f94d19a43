import type { Money, PayoutGateway } from '../../../server/src/ports';
import { Disturbable } from './Disturbable';

type Transfer = Money & { accountId: string; idempotencyKey: string };

const accountIdOf = (userId: string): string => `acct_${userId}`;

export class LocalPayouts extends Disturbable<keyof PayoutGateway> implements PayoutGateway {
  readonly state: { linked: string[]; transfers: Record<string, Transfer> } = {
    linked: [],
    transfers: {},
  };

  constructor(private readonly pagesUrl: string) {
    super();
  }

  startLink({
    userId,
    returnUrl,
  }: {
    userId: string;
    returnUrl: string;
  }): Promise<{ url: string }> {
    return this.answer('startLink', userId, () => ({
      url: `${this.pagesUrl}/payout-account/${userId}?${new URLSearchParams({ returnUrl })}`,
    }));
  }

  getAccount(userId: string): Promise<{ accountId: string; label: string } | null> {
    return this.answer('getAccount', userId, () =>
      this.state.linked.includes(userId)
        ? { accountId: accountIdOf(userId), label: 'Test Bank •• 4321' }
        : null,
    );
  }

  send(transfer: Transfer): Promise<void> {
    return this.answer('send', transfer, () => {
      if (!this.state.linked.some((userId) => accountIdOf(userId) === transfer.accountId)) {
        throw new Error('No such account');
      }
      this.state.transfers[transfer.idempotencyKey] ??= transfer;
    });
  }

  /** The provider's own books. */
  async receivedBy(userId: string): Promise<number> {
    return Object.values(this.state.transfers)
      .filter(({ accountId }) => accountId === accountIdOf(userId))
      .reduce((sum, { amountCents }) => sum + amountCents, 0);
  }

  /** What the payee does on the provider's page. */
  async link(userId: string): Promise<void> {
    if (!this.state.linked.includes(userId)) this.state.linked.push(userId);
  }
}
