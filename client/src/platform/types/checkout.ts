export interface CheckoutPlatform {
  /**
   * Shows a provider's page, and resolves with how it closed. A browser restarts the app instead:
   * at `returnUrl` after a redirect, and at `dismissUrl` after its Back button.
   * Android also reports 'dismissed' when the user switches to the app with the page still open.
   */
  visitProvider(
    url: string,
    returnUrl: string,
    dismissUrl?: string,
  ): Promise<'redirected' | 'dismissed'>;
}
