import { openAuthSessionAsync } from 'expo-web-browser';
import type { CheckoutPlatform } from '../types/checkout';

export const checkout: CheckoutPlatform = {
  async visitProvider(url, returnUrl) {
    // Without an ephemeral session, iOS would first ask whether to "sign in" to the provider.
    const { type } = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return type === 'success' ? 'redirected' : 'dismissed';
  },
};
