import type { CheckoutPlatform } from '../types/checkout';

export const checkout: CheckoutPlatform = {};
