/**
 * What the server needs from outside. `test/contracts/` is what any adapter must pass.
 * Give each request a timeout of 20 seconds or less: the sweep waits for it.
 */

export interface Money {
  amountCents: number;
  currency: string;
}

export interface PaymentRequest extends Money {
  /** Ours, and the idempotency key: asking again with it returns the same payment. */
  reference: string;
  /** Up to 400 characters of ids, to keep with the payment and hand back from `readWebhook`. */
  memo: string;
  description: string;
  returnUrl: string;
}

export interface PaymentStatus extends Money {
  /** `failed` includes a payment that the payer cancelled on the provider's page. */
  state: 'pending' | 'paid' | 'failed';
}

export interface WebhookCall {
  headers: Record<string, string | string[] | undefined>;
  body: string;
}

export interface PaymentGateway {
  createPayment(request: PaymentRequest): Promise<{ gatewayId: string; url: string }>;
  getStatus(gatewayId: string): Promise<PaymentStatus>;
  refund(request: Money & { gatewayId: string; idempotencyKey: string }): Promise<void>;
  /** The payment that a webhook is about. Its claims aren't trusted: the status is asked for. */
  readWebhook(call: WebhookCall): Promise<{ gatewayId: string; memo: string } | null>;
}

export interface PayoutGateway {
  /** The provider's page on which a person links their account. */
  startLink(request: { userId: string; returnUrl: string }): Promise<{ url: string }>;
  getAccount(userId: string): Promise<{ accountId: string; label: string } | null>;
  send(request: Money & { accountId: string; idempotencyKey: string }): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface Push {
  token: string;
  title: string;
  body: string;
  path: string;
}

export interface PushSender {
  send(push: Push): Promise<void>;
}

export interface StoredFile {
  bytes: number;
  /** Read from the content, not from the name. */
  contentType: string;
  durationSeconds: number | null;
}

export interface ListedFile {
  key: string;
  uploadedAtMs: number;
}

export interface MediaVault {
  /** The first `limit` files, in key order, whose key starts with `prefix` and follows `startAfter`. */
  list(prefix: string, startAfter: string, limit: number): Promise<ListedFile[]>;
  describe(key: string): Promise<StoredFile | null>;
  delete(key: string): Promise<void>;
  deleteAllOf(ownerId: string): Promise<void>;
}

export interface Clock {
  now(): Date;
}

export interface Ports {
  payments: PaymentGateway;
  payouts: PayoutGateway;
  mailer: Mailer;
  push: PushSender;
  media: MediaVault;
}
