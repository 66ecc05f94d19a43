export interface CheckoutPlatform {
  /** Shows a provider's page, and resolves when the person is back. A browser starts afresh at `returnUrl` instead. */
  visitProvider(url: string, returnUrl: string): Promise<void>;
}
